import {bookingRoutes, type Booking} from '@kushalam/domain/contract/bookings';
import {createLocalizedText} from '@kushalam/domain/language';
import {screen} from '@testing-library/react-native';
import {LAB_BOOKING} from '../support/bookings';
import {ASHA, FATHER, SELF} from '../support/people';
import {flushUpdates, pressControl, renderApp} from '../support/renderApp';
import {START_TIME} from '../support/testDevice';
import {createTestPhone} from '../support/testPhone';

const NEXT_STEP: Booking['nextStep'] = {
  step: 'report_published',
  title: createLocalizedText(() => 'Report due'),
  hint: createLocalizedText(() => 'Nothing for you to do'),
  owner: 'provider',
  dueAt: START_TIME,
  firstDueAt: START_TIME,
  isOverdue: false,
};

test.each([
  ["shows when the holder's report is due", SELF, 1],
  ["leaves out a relative's report", FATHER, 0],
])('the easy Home %s', async (_name, member, cardCount) => {
  const {api, device} = await createTestPhone({...ASHA, dob: '1954-06-01'});
  const booking = {...LAB_BOOKING, memberId: member.id, nextStep: NEXT_STEP};
  api.handleRoute(bookingRoutes.listBookings, () => ({
    items: [booking],
    nextCursor: null,
  }));
  api.handleRoute(bookingRoutes.getBooking, () => booking);
  await renderApp(device);

  await pressControl('button', 'Yes, simpler');
  await flushUpdates();

  expect(screen.queryAllByText('Report due')).toHaveLength(cardCount);
});
