// Saves a phone's storage as this release writes it. docs/operations.md has the command.
import {medicationRoutes} from '@kushalam/domain/contract/medications';
import {act} from '@testing-library/react-native';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import appConfig from '../../app.config';
import {SELF} from '../support/people';
import {pressControl, renderApp} from '../support/renderApp';
import {START_TIME} from '../support/testDevice';
import {createTestPhone} from '../support/testPhone';

test('a phone with a cached medication and an unsent dose log is saved', async () => {
  jest.setSystemTime(new Date(START_TIME));
  const {device, api} = await createTestPhone();
  const medication = {
    id: device.createUuid(),
    memberId: SELF.id,
    active: true,
    recordId: null,
    doseLogs: [],
    name: 'Thyroxine',
    dose: '50 mcg',
    times: ['09:30'],
    startDate: '2027-01-01',
    endDate: null,
    scheduledAfter: '2027-01-08T00:00:00.000Z',
  };
  api.handleRoute(medicationRoutes.listMedications, () => ({
    items: [medication],
  }));
  await renderApp(device);
  act(() => device.setOnline(false));
  await pressControl('button', 'Taken: Thyroxine');

  expect(api.listRequests(medicationRoutes.logDose)).toEqual([]);
  const snapshot = {
    secureStore: Object.fromEntries(device.secureStore.values),
    keyValueStore: Object.fromEntries(device.keyValueStore.values),
  };
  writeFileSync(
    join(__dirname, 'snapshots', `${appConfig.version}.json`),
    `${JSON.stringify(snapshot, null, 2)}\n`,
  );
});
