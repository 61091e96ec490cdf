import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {navigationRef} from '../../navigation/navigationRef';
import {openBookingScreen} from '../../navigation/openBookingScreen';
import {LAB_BOOKING} from '../support/bookings';
import {LAB} from '../support/people';
import {flushUpdates, renderApp} from '../support/renderApp';
import {createTestPhone} from '../support/testPhone';

const NOTE = 'Had breakfast';

/** Types a note for the booking 'first', opens another screen, then opens the note of `bookingId`. */
async function reopenVisitNote(bookingId: string) {
  const {device, api} = await createTestPhone({...LAB, role: 'care_assistant'});
  api.handleRoute(jobRoutes.getJob, () => ({
    ...LAB_BOOKING,
    actions: ['check_out'],
  }));
  await renderApp(device);
  act(() => openBookingScreen('VisitNote', 'first'));
  fireEvent.changeText(await screen.findByDisplayValue(''), NOTE);
  act(() => navigationRef.navigate('Settings'));
  act(() => openBookingScreen('VisitNote', bookingId));
  await flushUpdates();
}

test("one patient's typed note does not appear in another's form", async () => {
  await reopenVisitNote('second');
  expect(screen.getByDisplayValue('')).toBeOnTheScreen();
});

test('an assistant returns to the note that she had begun', async () => {
  await reopenVisitNote('first');
  expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
});
