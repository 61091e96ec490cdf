import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {noticeRoutes} from '@kushalam/domain/contract/notices';
import {screen} from '@testing-library/react-native';
import {LAB_BOOKING} from '../support/bookings';
import {flushUpdates, pressControl, renderApp} from '../support/renderApp';
import {createTestPhone} from '../support/testPhone';

async function openHome(unreadBookingId: string) {
  const {device, api} = await createTestPhone();
  let unreadTargets = [{type: 'booking', id: unreadBookingId}];
  api.handleRoute(bookingRoutes.listBookings, () => ({
    items: [LAB_BOOKING],
    nextCursor: null,
  }));
  api.handleRoute(bookingRoutes.getBooking, () => LAB_BOOKING);
  api.handleRoute(noticeRoutes.listNotices, () => ({
    items: [],
    nextCursor: null,
    unreadCount: unreadTargets.length,
    unreadTargets,
  }));
  api.handleRoute(noticeRoutes.markAllNoticesRead, ({params}) => {
    unreadTargets = unreadTargets.filter(({id}) => id !== params.targetId);
    return {};
  });
  await renderApp(device);
  await screen.findByRole('button', {name: 'Notifications, 1 unread'});
  return api;
}

async function openBooking() {
  await pressControl('button', /Diabetes panel/);
  await flushUpdates();
}

test("opening a booking removes its notices from the bell's count", async () => {
  await openHome(LAB_BOOKING.id);

  await openBooking();
  await pressControl('button', 'Back');

  expect(
    await screen.findByRole('button', {name: 'Notifications'}),
  ).toBeOnTheScreen();
});

test('opening a booking with no unread notice sends no request about notices', async () => {
  const api = await openHome('other-booking');
  const requestCount = api.listRequests(noticeRoutes.listNotices).length;

  await openBooking();

  expect(api.listRequests(noticeRoutes.markAllNoticesRead)).toEqual([]);
  expect(api.listRequests(noticeRoutes.listNotices)).toHaveLength(requestCount);
});

test('a notice stays unread while its booking is loading', async () => {
  const api = await openHome(LAB_BOOKING.id);
  api.handleRoute(bookingRoutes.getBooking, () => new Promise(() => {}));

  await openBooking();

  expect(api.listRequests(noticeRoutes.markAllNoticesRead)).toEqual([]);
});
