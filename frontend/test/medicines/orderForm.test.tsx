import {toOrderLine} from '@kushalam/domain/care/medicineOrders';
import {addressRoutes} from '@kushalam/domain/contract/addresses';
import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {prescriptionRoutes} from '@kushalam/domain/contract/prescriptions';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {navigationRef} from '../../navigation/navigationRef';
import {
  getReorderDefaults,
  type OrderDefaults,
} from '../../utils/medicineOrders';
import {DAUGHTER, FATHER} from '../support/people';
import {pressControl, renderApp} from '../support/renderApp';
import {createTestPhone} from '../support/testPhone';

const CALCIUM = {name: 'Calcium 500 mg', quantity: '30 tablets'};
const PRESCRIBED_CALCIUM = {
  genericName: 'Calcium',
  strength: '500 mg',
  dose: '1 tablet',
  frequency: 'morning',
  durationDays: 30,
};
const PRESCRIPTION = {
  id: '00000000-0000-4000-8000-000000000041',
  title: 'Eye clinic',
  localizedTitle: null,
  date: '2027-01-04',
};
const ADDRESS = {
  id: '00000000-0000-4000-8000-000000000042',
  line: '4-12, 3rd Line',
  locality: 'Brodipet',
  city: 'Guntur',
  pinCode: '522002',
  landmark: '',
};

async function openOrderForm(defaults: OrderDefaults, medicines = []) {
  const {api, device} = await createTestPhone();
  api.handleRoute(addressRoutes.listAddresses, () => ({items: [ADDRESS]}));
  api.handleRoute(prescriptionRoutes.getPrescription, () => ({medicines}));
  await renderApp(device);
  act(() =>
    navigationRef.navigate('Medicines', {memberId: FATHER.id, ...defaults}),
  );
  await screen.findByText(ADDRESS.line);
  return async function submitOrder() {
    await pressControl('button', 'Get prices');
    return api
      .listRequests(bookingRoutes.createBooking)
      .map(request => JSON.parse(request.data));
  };
}

test('an uploaded prescription stays private unless the family agrees to show it', async () => {
  const submitOrder = await openOrderForm({
    prescription: PRESCRIPTION,
    lines: [CALCIUM],
  });
  await screen.findByText('Show it to the pharmacies');
  expect(await submitOrder()).toMatchObject([
    {prescriptionRecordId: PRESCRIPTION.id, showPrescription: false},
  ]);
});

test("a father's prescription is left out when the patient changes", async () => {
  const submitOrder = await openOrderForm({
    prescription: PRESCRIPTION,
    lines: [CALCIUM],
  });
  await pressControl('checkbox', /Show it/);
  await pressControl('radio', /Meera/);
  const [order] = await submitOrder();
  expect(order).toMatchObject({memberId: DAUGHTER.id, showPrescription: false});
  expect(order).not.toHaveProperty('prescriptionRecordId');
});

test('a line that a daughter left blank is not ordered', async () => {
  const submitOrder = await openOrderForm({lines: [CALCIUM]});
  await pressControl('button', 'Add a medicine');
  expect(await submitOrder()).toMatchObject([{lines: [CALCIUM]}]);
});

test('a daughter who omits a quantity is asked for it and keeps the name', async () => {
  const submitOrder = await openOrderForm({});
  fireEvent.changeText(
    screen.getByLabelText('Name and strength'),
    CALCIUM.name,
  );
  expect(await submitOrder()).toEqual([]);
  expect(
    await screen.findByText('Check the marked fields above.'),
  ).toBeVisible();
  expect(screen.getByDisplayValue(CALCIUM.name)).toBeVisible();
});

test('a repeated order keeps its prescription and asks for each medicine once', async () => {
  const order = {
    lines: [toOrderLine(PRESCRIBED_CALCIUM)],
    prescription: PRESCRIPTION,
  };
  const submitOrder = await openOrderForm(
    getReorderDefaults({memberId: FATHER.id, order}),
    [PRESCRIBED_CALCIUM],
  );
  await pressControl('checkbox', /Calcium/);
  expect(await submitOrder()).toMatchObject([
    {prescriptionRecordId: PRESCRIPTION.id, lines: order.lines},
  ]);
});

test('a ticked medicine is ordered beside a typed extra quantity of it', async () => {
  const submitOrder = await openOrderForm(
    {prescription: PRESCRIPTION, lines: [CALCIUM]},
    [PRESCRIBED_CALCIUM],
  );
  await pressControl('checkbox', /Calcium/);
  expect(await submitOrder()).toMatchObject([
    {lines: [toOrderLine(PRESCRIBED_CALCIUM), CALCIUM]},
  ]);
});
