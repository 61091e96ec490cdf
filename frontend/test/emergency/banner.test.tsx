import {emergencyRoutes} from '@kushalam/domain/contract/emergency';
import {act, render, screen} from '@testing-library/react-native';
import App from '../../App';
import {SELF} from '../support/people';
import {flushUpdates, pressControl, renderApp} from '../support/renderApp';
import {API_URL} from '../support/testApi';
import {createTestPhone} from '../support/testPhone';

afterEach(() => jest.restoreAllMocks());

function changeTimeZone(device, timeZone) {
  act(() => {
    device.timeZone = timeZone;
    device.advanceClock(0);
  });
}

async function createTravellingDevice(timeZone) {
  const device = {...(await createTestPhone()).device, timeZone};
  device.clock.getTimeZone = () => device.timeZone;
  return device;
}

test('a user can dial while start-up waits for storage that never answers', async () => {
  const {device} = await createTestPhone();
  device.secureStore.getItem = () => new Promise(() => {});
  device.keyValueStore.getItem = () => new Promise(() => {});
  render(<App device={device} apiUrl={API_URL} />);

  await pressControl('button', 'Emergency: call 112 now');

  expect(device.launcher.openDialler).toHaveBeenCalledWith('112');
});

test('the first render has the banner, before any font or stored value is read', async () => {
  const {device} = await createTestPhone();

  render(<App device={device} apiUrl={API_URL} />);

  expect(
    screen.getByRole('button', {name: 'Emergency: call 112 now'}),
  ).toBeVisible();
  await flushUpdates();
});

test('a user in India whose phone is set to US English is offered 112', async () => {
  const {device} = await createTestPhone(null);

  await renderApp({...device, getLanguageTags: () => ['en-US']});

  expect(
    screen.getByRole('button', {name: 'Emergency: call 112 now'}),
  ).toBeVisible();
});

test("a traveller's chosen country lapses when she lands in another time zone", async () => {
  const device = await createTravellingDevice('Asia/Dubai');
  await renderApp(device);
  await pressControl('button', /Emergency help$/);
  await pressControl('button', /Numbers for UAE/);
  await pressControl('radio', /Oman/);

  changeTimeZone(device, 'America/Chicago');

  expect(
    screen.getByRole('button', {name: 'Emergency: call 911 now (USA)'}),
  ).toBeVisible();
});

test('a user whose card is damaged still has the numbers and general prompts', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {api, device} = await createTestPhone();
  api.handleRoute(emergencyRoutes.listEmergencyCards, () => ({
    items: [{memberId: SELF.id}],
  }));
  await renderApp(device);

  await pressControl('button', /Emergency help$/);

  expect(screen.getByText('108')).toBeVisible();
  expect(screen.getByText('Where you are, with a landmark')).toBeVisible();
});
