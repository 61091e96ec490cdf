import {medicationRoutes} from '@kushalam/domain/contract/medications';
import {screen} from '@testing-library/react-native';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {pressControl, renderApp} from '../support/renderApp';
import {START_TIME} from '../support/testDevice';
import {createTestPhone} from '../support/testPhone';

const SNAPSHOTS_DIRECTORY = join(__dirname, 'snapshots');

async function restorePhone(snapshotName: string) {
  jest.setSystemTime(new Date(START_TIME));
  const phone = await createTestPhone(null);
  const snapshot = JSON.parse(
    readFileSync(join(SNAPSHOTS_DIRECTORY, snapshotName), 'utf8'),
  );
  for (const store of ['secureStore', 'keyValueStore']) {
    for (const [key, value] of Object.entries(snapshot[store])) {
      await phone.device[store].setItem(key, value);
    }
  }
  return phone;
}

describe.each(readdirSync(SNAPSHOTS_DIRECTORY))(
  'after an upgrade from %s',
  name => {
    test('a user without a network still sees her medication', async () => {
      const {device} = await restorePhone(name);
      device.setOnline(false);
      await renderApp(device);
      await pressControl('tab', /Medications/);
      expect(screen.getAllByText(/Thyroxine/)[0]).toBeOnTheScreen();
    });

    test('the dose that she logged offline is sent', async () => {
      const {device, api} = await restorePhone(name);
      api.handleRoute(medicationRoutes.logDose, ({data}) => JSON.parse(data));
      await renderApp(device);
      const logs = api
        .listRequests(medicationRoutes.logDose)
        .map(({data}) => JSON.parse(data));
      expect(logs).toMatchObject([
        {
          state: 'taken',
          scheduledAt: '2027-01-08T04:00:00.000Z',
          loggedAt: START_TIME,
        },
      ]);
    });
  },
);
