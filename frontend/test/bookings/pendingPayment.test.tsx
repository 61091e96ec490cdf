import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {paymentRoutes} from '@kushalam/domain/contract/payments';
import {act} from '@testing-library/react-native';
import {LAB_BOOKING} from '../support/bookings';
import {pressControl, renderApp} from '../support/renderApp';
import {createTestPhone} from '../support/testPhone';

const PAYMENT = {
  id: 'payment',
  method: 'upi',
  state: 'pending',
  amountPaise: LAB_BOOKING.amountPaise,
  checkoutUrl: null,
};

test('a payer can open a checkout link that a slow gateway sends late', async () => {
  const {device, api} = await createTestPhone();
  api.handleRoute(bookingRoutes.getBooking, () => ({
    ...LAB_BOOKING,
    status: 'created',
    payment: PAYMENT,
  }));
  api.handleRoute(paymentRoutes.getPayment, () => ({
    ...PAYMENT,
    checkoutUrl: 'upi://pay',
  }));
  await renderApp(device);
  act(() => device.tapNotification({type: 'booking', id: LAB_BOOKING.id}));

  await pressControl('button', /UPI app/);

  expect(device.launcher.openUrl).toHaveBeenCalledWith('upi://pay');
});
