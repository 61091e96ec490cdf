import {
  recordRoutes,
  type HealthRecord,
} from '@kushalam/domain/contract/records';
import {screen} from '@testing-library/react-native';
import {createRecord} from '../support/records';
import {pressControl, renderApp} from '../support/renderApp';
import {createTestPhone} from '../support/testPhone';

async function openRecords(record: HealthRecord) {
  const {device, api} = await createTestPhone();
  api.handleRoute(recordRoutes.listRecords, () => ({
    items: [record],
    nextCursor: null,
  }));
  await renderApp(device);
  await pressControl('tab', /Records/);
}

test('a report with a critical value says so in words', async () => {
  await openRecords({
    ...createRecord('Electrolytes'),
    type: 'lab_report',
    hasCriticalResult: true,
  });

  expect(screen.getByTestId('record')).toHaveTextContent(/Critical result/);
});

test("a bill's row omits the line with the type and the provider", async () => {
  await openRecords({
    ...createRecord('Receipt: Electrolytes'),
    type: 'bill',
    source: 'provider',
    providerName: 'Godavari Labs',
  });

  expect(screen.getByTestId('record')).toHaveTextContent(
    /Receipt: Electrolytes/,
  );
  expect(screen.getByTestId('record')).not.toHaveTextContent(/Godavari Labs/);
});
