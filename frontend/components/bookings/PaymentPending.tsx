import type {Payment} from '@kushalam/domain/contract/payments';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {
  useOpenCheckout,
  usePaymentPolling,
} from '../../hooks/bookings/usePayment';
import {useFormat} from '../../hooks/useFormat';
import {colors, spacing} from '../../theme';
import Button from '../Button';
import Row from '../Row';
import Text from '../Text';

interface PaymentPendingProps {
  payment: Payment;
  onSettled: () => unknown;
}

export default function PaymentPending({
  payment: initialPayment,
  onSettled,
}: PaymentPendingProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const openCheckout = useOpenCheckout();
  // A slow gateway's checkout link arrives only with a poll.
  const payment =
    usePaymentPolling(initialPayment.id, onSettled) ?? initialPayment;
  return (
    <>
      <Row style={styles.status}>
        <ActivityIndicator aria-hidden color={colors.ink} />
        <Text>
          {t('bookings.payment.checking', {
            amount: format.money(payment.amountPaise),
          })}
        </Text>
      </Row>
      {payment.checkoutUrl ? (
        <Button
          icon="open-in-new"
          label={t(`bookings.payment.${payment.method}.open`)}
          onPress={() => openCheckout(payment)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  status: {paddingHorizontal: spacing.md},
});
