import {familyRoutes} from '@kushalam/domain/contract/family';
import {
  recordRoutes,
  type HealthRecord,
} from '@kushalam/domain/contract/records';
import {act, screen} from '@testing-library/react-native';
import {createRecord} from '../support/records';
import {flushUpdates, pressControl, renderApp} from '../support/renderApp';
import {createProblem} from '../support/testApi';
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

test("offline, a filter still finds a record beyond the family list's first page", async () => {
  const {device, api} = await createTestPhone();
  const prescription = {...createRecord('Eye clinic'), type: 'prescription'};
  api.handleRoute(recordRoutes.listRecords, ({params}) => {
    if (params.cursor) {
      return createProblem('service_unavailable');
    }
    return params.type
      ? {items: [prescription], nextCursor: null}
      : {items: [createRecord('Scan')], nextCursor: 'next'};
  });
  await renderApp(device);
  await pressControl('tab', /Records/);
  await pressControl('radio', 'Prescription');
  await pressControl('radio', 'All');
  act(() => api.socket.sendEvent('member.changed'));
  await flushUpdates();
  act(() => device.setOnline(false));

  await pressControl('radio', 'Prescription');

  expect(screen.getByTestId('record')).toHaveTextContent(/Eye clinic/);
});

test('Add a record is disabled until the family has loaded', async () => {
  const {device, api} = await createTestPhone();
  api.handleRoute(familyRoutes.listMembers, () => new Promise(() => {}));
  await renderApp(device);

  await pressControl('tab', /Records/);

  expect(screen.getByRole('button', {name: 'Add a record'})).toBeDisabled();
});
