import {bookingRoutes, type Booking} from '@kushalam/domain/contract/bookings';
import type {Payment} from '@kushalam/domain/contract/payments';
import type {RouteInput} from '@kushalam/domain/contract/route';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../utils/apiError';
import {showToast} from '../../utils/toast';
import {useApiMutation} from '../useApiMutation';
import {useLanguage} from '../useLanguage';
import {useScreenExit} from '../useScreenExit';
import {usePackages} from './usePackages';
import {useStartPayment} from './usePayment';

export type NewBooking = RouteInput<typeof bookingRoutes.createBooking>['body'];

/** What the user agreed to pay. */
type AgreedPayment = Pick<Payment, 'method' | 'amountPaise'> | 'credit';

export interface Checkout {
  /** Creates the booking, starts its payment and opens its detail. Ignored while in flight. */
  submit: (booking: NewBooking, agreed: AgreedPayment) => void;
  isSubmitting: boolean;
  error: unknown;
  clearError: () => void;
}

export function useCheckout(): Checkout {
  const {t} = useTranslation();
  const language = useLanguage();
  const {closeFlow} = useScreenExit();
  const creation = useApiMutation(bookingRoutes.createBooking);
  const payment = useStartPayment();
  const creditPayment = useApiMutation(bookingRoutes.payWithCredit);
  const isInFlight = useRef(false);
  // Loads the credits before the review opens, so that its button does not change under a tap.
  usePackages();

  async function startPayment(
    booking: Booking,
    agreed: AgreedPayment,
  ): Promise<void> {
    const params = {id: booking.id};
    try {
      await (agreed === 'credit'
        ? creditPayment.mutateAsync({params})
        : payment.mutateAsync({
            params,
            body: {
              method: agreed.method,
              expectedPricePaise: agreed.amountPaise,
            },
          }));
    } catch (error) {
      showToast({
        title: t('bookings.payment.notConfirmed'),
        message: getErrorMessage(error, language),
      });
    }
  }

  // Once the booking exists, its detail owns every payment outcome, so a retry cannot book twice.
  async function completeCheckout(
    booking: Booking,
    agreed: AgreedPayment,
  ): Promise<void> {
    await startPayment(booking, agreed);
    closeFlow({name: 'BookingDetail', params: {bookingId: booking.id}});
  }

  return {
    submit(body, agreed) {
      if (isInFlight.current) {
        return;
      }
      isInFlight.current = true;
      creation.mutate(
        {body},
        {
          onSuccess: booking => void completeCheckout(booking, agreed),
          onError: () => {
            isInFlight.current = false;
          },
        },
      );
    },
    isSubmitting: creation.isPending || creation.isSuccess,
    error: creation.error,
    clearError: creation.reset,
  };
}
