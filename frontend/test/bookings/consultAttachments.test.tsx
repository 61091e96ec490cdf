import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {consultRoutes} from '@kushalam/domain/contract/consults';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {navigationRef} from '../../navigation/navigationRef';
import {DAUGHTER, FATHER} from '../support/people';
import {pressControl, renderApp} from '../support/renderApp';
import {createTestPhone} from '../support/testPhone';

const REPORT = {
  id: '00000000-0000-4000-8000-000000000031',
  memberId: FATHER.id,
  title: 'Diabetes panel',
  localizedTitle: null,
  date: '2027-01-07',
};

/** Starts from the father's report, pays for `patientName`, and returns the request body. */
async function bookFromReport(patientName: RegExp) {
  const {api, device} = await createTestPhone();
  api.handleRoute(consultRoutes.getConsultNow, () => ({
    feePaise: 39900,
    queues: {
      doctor: {onlineCount: 1, waitingCount: 0},
      nutritionist: {onlineCount: 0, waitingCount: 0},
    },
  }));
  await renderApp(device);
  act(() =>
    navigationRef.navigate('ConsultNow', {memberId: FATHER.id, record: REPORT}),
  );
  await pressControl('radio', patientName);
  fireEvent.changeText(screen.getByLabelText('Symptoms or question'), 'Cough');
  await pressControl('button', 'Review and pay');
  await pressControl('button', 'Pay ₹399 by UPI');
  return JSON.parse(api.listRequests(bookingRoutes.createBooking)[0]?.data);
}

test("a father's report goes with his own consult", async () => {
  expect(await bookFromReport(/Ramarao/)).toMatchObject({
    memberId: FATHER.id,
    recordIds: [REPORT.id],
  });
});

test("a father's report is left out when the patient changes", async () => {
  expect(await bookFromReport(/Meera/)).toMatchObject({
    memberId: DAUGHTER.id,
    recordIds: [],
  });
});
