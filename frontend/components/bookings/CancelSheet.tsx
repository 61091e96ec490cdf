import {
  bookingRoutes,
  type Booking,
  type RefundQuote,
} from '@kushalam/domain/contract/bookings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useApiQuery} from '../../hooks/useApiQuery';
import {useFormat} from '../../hooks/useFormat';
import {tones} from '../../theme';
import type {CancelAction} from '../../utils/bookings';
import {showToast} from '../../utils/toast';
import Button from '../Button';
import Callout from '../Callout';
import Card from '../Card';
import ErrorText from '../ErrorText';
import QueryView from '../QueryView';
import Sheet from '../Sheet';
import Text from '../Text';
import StaleNotice from './StaleNotice';

interface CancelSheetProps {
  booking: Booking;
  action: CancelAction;
  onClose: () => void;
}

/** Shows the exact refund and sends it with the request; the server refuses a changed amount. */
export default function CancelSheet({
  booking,
  action,
  onClose,
}: CancelSheetProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const params = {id: booking.id};
  const quoteQuery = useApiQuery(
    bookingRoutes.getRefundQuote,
    {params},
    {persist: false},
  );
  const cancellation = useApiMutation(bookingRoutes.cancelBooking, {
    onSuccess({headline}) {
      onClose();
      showToast({title: format.localize(headline)});
    },
  });
  const isStale = !booking.refundQuote && !cancellation.isPending;

  function renderQuote({
    paidPaise,
    refundPaise,
    credit,
    explanation,
  }: RefundQuote): ReactElement {
    const tone = refundPaise < paidPaise ? 'amber' : 'mint';
    const amount = format.money(refundPaise);
    const moneyLabel =
      refundPaise > 0
        ? t(`bookings.cancel.confirm.${action}`, {amount})
        : t('bookings.actions.cancel');
    return (
      <>
        {credit && (
          <Callout
            tone={credit === 'lost' ? 'amber' : 'mint'}
            icon="confirmation-number"
            title={t(`bookings.cancel.credit.${credit}.title`)}
          />
        )}
        {paidPaise > 0 && (
          <Card tone={tone} style={styles.refund}>
            <Text variant="display" color={tones[tone].foreground}>
              {amount}
            </Text>
            <Text color={tones[tone].foreground} align="center">
              {t('bookings.cancel.refundOf', {paid: format.money(paidPaise)})}
            </Text>
          </Card>
        )}
        <Text>{format.localize(explanation)}</Text>
        <ErrorText error={cancellation.error} />
        <Button
          variant={action === 'cancel' ? 'danger' : 'primary'}
          label={
            credit ? t(`bookings.cancel.credit.${credit}.confirm`) : moneyLabel
          }
          isLoading={cancellation.isPending}
          onPress={() =>
            cancellation.mutate({
              params,
              body: {expectedRefundPaise: refundPaise, expectedCredit: credit},
            })
          }
        />
        <Button
          variant="secondary"
          label={t('bookings.cancel.keep')}
          disabled={cancellation.isPending}
          onPress={onClose}
        />
      </>
    );
  }

  return (
    <Sheet
      isVisible
      title={t(`bookings.cancel.title.${action}`)}
      onClose={onClose}>
      {isStale ? (
        <StaleNotice status={booking.headline} />
      ) : (
        <QueryView query={quoteQuery}>{renderQuote}</QueryView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  refund: {alignItems: 'center', gap: 0},
});
