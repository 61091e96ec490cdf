import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {paymentRoutes, type Payment} from '@kushalam/domain/contract/payments';
import type {RouteInput} from '@kushalam/domain/contract/route';
import type {UseMutationResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/DeviceContext';
import {showToast} from '../../utils/toast';
import {useApiMutation} from '../useApiMutation';
import {useApiQuery} from '../useApiQuery';

const POLL_INTERVAL_MS = 3000;

/** Returns a function that opens a payment's UPI app or gateway page, if it has one. */
export function useOpenCheckout(): (payment: Payment) => void {
  const {t} = useTranslation();
  const {launcher} = useDevice();

  async function openCheckout({checkoutUrl, method}: Payment): Promise<void> {
    if (checkoutUrl && !(await launcher.openUrl(checkoutUrl))) {
      showToast({
        title: t('bookings.payment.notOpened'),
        message: t(`bookings.payment.${method}.notOpened`),
      });
    }
  }

  return payment => void openCheckout(payment);
}

export function useStartPayment(): UseMutationResult<
  Payment,
  Error,
  RouteInput<typeof paymentRoutes.payBooking>
> {
  return useApiMutation(paymentRoutes.payBooking, {
    onSuccess: useOpenCheckout(),
    invalidates: [bookingRoutes.getBooking, bookingRoutes.listBookings],
  });
}

/** Polls a pending payment, and calls `onSettled` once it has an outcome. Returns its latest state. */
export function usePaymentPolling(
  paymentId: string,
  onSettled: () => unknown,
): Payment | undefined {
  const {data} = useApiQuery(
    paymentRoutes.getPayment,
    {params: {id: paymentId}},
    {persist: false, refetchInterval: POLL_INTERVAL_MS},
  );
  const isSettled = data !== undefined && data.state !== 'pending';
  useEffect(() => {
    if (isSettled) {
      onSettled();
    }
  }, [isSettled, onSettled]);
  return data;
}
