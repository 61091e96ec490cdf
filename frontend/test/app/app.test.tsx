import {familyRoutes} from '@kushalam/domain/contract/family';
import {noticeRoutes} from '@kushalam/domain/contract/notices';
import {createLocalizedText} from '@kushalam/domain/language';
import {act, screen} from '@testing-library/react-native';
import {LAB, SELF} from '../support/people';
import {pressControl, renderApp} from '../support/renderApp';
import {START_TIME} from '../support/testDevice';
import {createTestPhone} from '../support/testPhone';

afterEach(() => jest.restoreAllMocks());

test('a new user whose phone is in Telugu is welcomed in Telugu', async () => {
  const {device} = await createTestPhone(null);
  await renderApp({...device, getLanguageTags: () => ['te-IN']});
  expect(screen.getByRole('radio', {name: 'తెలుగు'})).toBeChecked();
  expect(screen.getByRole('button', {name: 'కొనసాగించండి'})).toBeVisible();
});

test("a daughter switches Home to her father's profile", async () => {
  const {device} = await createTestPhone();
  await renderApp(device);
  await pressControl('button', 'Switch to Ramarao');
  expect(screen.getByText('Father · 72')).toBeVisible();
});

test('a daughter sees her family after a restart without a network', async () => {
  const {device} = await createTestPhone();
  await renderApp(device);
  await screen.findByText('Me · 38');
  screen.unmount();
  device.setOnline(false);
  device.advanceClock(90);

  await renderApp(device);
  await pressControl('tab', 'Family');
  expect(screen.getByText('Ramarao')).toBeVisible();
  expect(screen.getByText('Last updated: Today, 10:00 am')).toBeVisible();
});

test('a lab that is not yet verified is told why it has no jobs', async () => {
  const {device} = await createTestPhone({...LAB, verification: 'pending'});
  await renderApp(device);
  expect(screen.getByText('We are checking your registration')).toBeVisible();
});

test('a tapped system notification opens what it is about', async () => {
  const {device} = await createTestPhone();
  await renderApp(device);
  act(() => device.tapNotification({type: 'consents'}));
  expect(await screen.findByText('Only you manage your care')).toBeVisible();
});

test('a daughter abroad reads times as India time', async () => {
  const {api, device} = await createTestPhone();
  device.clock.getUtcOffsetMinutes = () => -300;
  const text = createLocalizedText(() => 'Report ready');
  api.handleRoute(noticeRoutes.listNotices, () => ({
    items: [
      {
        id: 'notice',
        title: text,
        body: text,
        target: {type: 'family'},
        createdAt: START_TIME,
        readAt: null,
      },
    ],
    nextCursor: null,
    unreadCount: 1,
  }));
  await renderApp(device);
  await pressControl('button', 'Notifications, 1 unread');
  expect(await screen.findByText('Today, 10:00 am IST')).toBeVisible();
});

test('a user recovers from a crash that a stored response caused', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {api, device} = await createTestPhone();
  await renderApp(device);
  api.handleRoute(familyRoutes.listMembers, () => ({
    items: [{...SELF, name: null}],
  }));
  act(() => api.socket.sendEvent('member.changed'));
  await screen.findByText('Kushalam ran into a problem');

  api.handleRoute(familyRoutes.listMembers, () => ({items: [SELF]}));
  await pressControl('button', 'Start again');
  expect(await screen.findByText('Me · 38')).toBeVisible();
});
