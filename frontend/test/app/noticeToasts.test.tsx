import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {noticeRoutes} from '@kushalam/domain/contract/notices';
import {createLocalizedText} from '@kushalam/domain/language';
import {act, screen} from '@testing-library/react-native';
import {LAB_BOOKING} from '../support/bookings';
import {flushUpdates, pressControl, renderApp} from '../support/renderApp';
import {createTestPhone} from '../support/testPhone';

const CRITICAL_NOTICE = {
  id: 'notice',
  title: createLocalizedText(() => 'A critical result'),
  body: createLocalizedText(() => 'Call the lab'),
  target: {type: 'critical_result', id: 'result'},
  readAt: null,
};

const REPORT_NOTICE = {
  id: 'notice',
  title: createLocalizedText(() => 'A new report'),
  body: createLocalizedText(() => 'Open it in Records'),
  readAt: null,
};

test.each([
  ['Home', 0],
  ['Family', 1],
])(
  'on the %s tab, a critical result raises %i toasts',
  async (tab, toastCount) => {
    const {device, api} = await createTestPhone();
    await renderApp(device);
    await pressControl('tab', tab);
    api.handleRoute(noticeRoutes.listNotices, () => ({
      items: [CRITICAL_NOTICE],
      nextCursor: null,
      unreadCount: 1,
    }));

    act(() =>
      api.socket.sendEvent('notice.new', {noticeId: CRITICAL_NOTICE.id}),
    );
    await flushUpdates();

    expect(screen.queryAllByText('A critical result')).toHaveLength(toastCount);
  },
);

test.each([
  ['own-report', 0],
  ['other-report', 1],
])(
  "on a booking's timeline, the notice of %s raises %i toasts",
  async (recordId, toastCount) => {
    const {device, api} = await createTestPhone();
    api.handleRoute(bookingRoutes.listBookings, () => ({
      items: [LAB_BOOKING],
      nextCursor: null,
    }));
    api.handleRoute(bookingRoutes.getBooking, () => LAB_BOOKING);
    await renderApp(device);
    await pressControl('button', /Diabetes panel/);
    api.handleRoute(noticeRoutes.listNotices, () => ({
      items: [{...REPORT_NOTICE, target: {type: 'record', id: recordId}}],
      nextCursor: null,
      unreadCount: 1,
    }));
    api.handleRoute(bookingRoutes.getBooking, () => ({
      ...LAB_BOOKING,
      recordId: 'own-report',
    }));

    act(() => api.socket.sendEvent('notice.new', {noticeId: REPORT_NOTICE.id}));
    await screen.findByText('A new report');
    act(() =>
      api.socket.sendEvent('booking.status', {
        bookingId: LAB_BOOKING.id,
        status: 'report_ready',
      }),
    );
    await screen.findByRole('button', {name: 'Open report'});
    await flushUpdates();

    expect(screen.queryAllByText('A new report')).toHaveLength(toastCount);
  },
);
