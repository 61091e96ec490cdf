import {bookingRoutes, type Booking} from '@kushalam/domain/contract/bookings';
import {createLocalizedText} from '@kushalam/domain/language';
import {screen} from '@testing-library/react-native';
import {LAB_BOOKING} from '../support/bookings';
import {pressControl, renderApp} from '../support/renderApp';
import {START_TIME} from '../support/testDevice';
import {createTestPhone} from '../support/testPhone';

const createText = (text: string) => createLocalizedText(() => text);

/** A booking from a newer server, with a step and an action that this version lacks. */
const BOOKING: Booking = {
  ...LAB_BOOKING,
  statusLabel: createText('Referred'),
  headline: createText('A specialist lab is testing the sample'),
  nextStep: {
    step: 'second_reading',
    title: createText('Second reading due'),
    hint: createText('Nothing for you to do'),
    owner: 'provider',
    dueAt: START_TIME,
    firstDueAt: START_TIME,
    isOverdue: false,
  },
  timeline: [
    {
      key: '1',
      step: 'sent_to_referral_lab',
      state: 'current',
      isProblem: false,
      title: createText('Sent to a specialist lab'),
      detail: createText('By courier to Hyderabad'),
      actorName: createText('Sunrise Diagnostics'),
      occurredAt: START_TIME,
      dueAt: null,
      recordId: null,
    },
  ],
  actions: ['track_courier', 'cancel'],
};

async function openBooking() {
  const {api, device} = await createTestPhone();
  api.handleRoute(bookingRoutes.listBookings, () => ({
    items: [BOOKING],
    nextCursor: null,
  }));
  api.handleRoute(bookingRoutes.getBooking, () => BOOKING);
  await renderApp(device);
  await pressControl('button', /Diabetes panel/);
}

test("a daughter reads an unknown step in the server's words", async () => {
  await openBooking();
  expect(await screen.findByText('Sent to a specialist lab')).toBeVisible();
  expect(screen.getByText(/By courier to Hyderabad/)).toBeVisible();
  expect(screen.getByText('Second reading due')).toBeVisible();
  expect(screen.queryByText(/sent_to_referral_lab|second_reading/)).toBeNull();
});

test('a daughter is offered only the actions that her app can take', async () => {
  await openBooking();
  expect(
    await screen.findByRole('button', {name: 'Cancel booking'}),
  ).toBeVisible();
  expect(screen.queryByText(/track_courier/)).toBeNull();
});
