import {
  PAYMENT_METHODS,
  type PaymentMethod,
} from '@kushalam/domain/contract/payments';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {useIsOffline} from '../../hooks/useIsOffline';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ErrorMessage from '../ErrorMessage';
import ErrorText from '../ErrorText';
import OptionRow from '../OptionRow';

interface PaymentFormProps {
  amountPaise: number;
  method: PaymentMethod;
  onChangeMethod: (method: PaymentMethod) => void;
  isPaying: boolean;
  error: unknown;
  onPay: () => void;
}

export default function PaymentForm({
  amountPaise,
  method,
  onChangeMethod,
  isPaying,
  error,
  onPay,
}: PaymentFormProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  return (
    <>
      <View role="radiogroup" aria-label={t('bookings.payment.method')}>
        <ButtonRow>
          {PAYMENT_METHODS.map(option => (
            <OptionRow
              key={option}
              role="radio"
              label={t(`bookings.payment.${option}.name`)}
              isChecked={option === method}
              onPress={() => onChangeMethod(option)}
            />
          ))}
        </ButtonRow>
      </View>
      {isOffline ? (
        <ErrorMessage message={t('bookings.payment.offline')} />
      ) : (
        <ErrorText error={error} />
      )}
      <Button
        icon="lock"
        label={t(`bookings.payment.${method}.pay`, {
          amount: format.money(amountPaise),
        })}

        isLoading={isPaying}
        onPress={onPay}
      />
    </>
  );
}
