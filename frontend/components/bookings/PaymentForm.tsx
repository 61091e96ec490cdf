import type {PackageCredit} from '@kushalam/domain/contract/packages';
import {
  PAYMENT_METHODS,
  type PaymentMethod,
} from '@kushalam/domain/contract/payments';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {useIsOffline} from '../../hooks/useIsOffline';
import {spacing} from '../../theme';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ErrorMessage from '../ErrorMessage';
import ErrorText from '../ErrorText';
import OptionRow from '../OptionRow';

export interface PaymentFormProps {
  amountPaise: number;
  method: PaymentMethod;
  onChangeMethod: (method: PaymentMethod) => void;
  isPaying: boolean;
  error: unknown;
  onPay: () => void;
  /** Offered first, and selected until the user chooses a method. */
  creditOption?: {credit: PackageCredit; onUseCredit: () => void};
}

export default function PaymentForm({
  amountPaise,
  method,
  onChangeMethod,
  isPaying,
  error,
  onPay,
  creditOption,
}: PaymentFormProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const [prefersCredit, setPrefersCredit] = useState(true);
  const usesCredit = prefersCredit && creditOption !== undefined;
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('bookings.payment.method')}
        style={styles.options}>
        {creditOption && (
          <OptionRow
            role="radio"
            label={t('bookings.payment.credit.name')}
            description={t('bookings.payment.credit.balance', {
              name: format.localize(creditOption.credit.name),
              remaining: creditOption.credit.remaining,
            })}
            isChecked={usesCredit}
            onPress={() => setPrefersCredit(true)}
          />
        )}
        <ButtonRow>
          {PAYMENT_METHODS.map(option => (
            <OptionRow
              key={option}
              role="radio"
              label={t(`bookings.payment.${option}.name`)}
              isChecked={option === method && !usesCredit}
              onPress={() => {
                setPrefersCredit(false);
                onChangeMethod(option);
              }}
            />
          ))}
        </ButtonRow>
      </View>
      {isOffline ? (
        <ErrorMessage message={t('bookings.payment.offline')} />
      ) : (
        <ErrorText error={error} />
      )}
      {usesCredit ? (
        <Button
          icon="confirmation-number"
          label={t('bookings.payment.credit.pay')}
          isLoading={isPaying}
          onPress={creditOption.onUseCredit}
        />
      ) : (
        <Button
          icon="lock"
          label={t(`bookings.payment.${method}.pay`, {
            amount: format.money(amountPaise),
          })}
          isLoading={isPaying}
          onPress={onPay}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.sm},
});
