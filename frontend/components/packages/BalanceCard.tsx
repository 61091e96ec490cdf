import type {PackageCredit} from '@kushalam/domain/contract/packages';
import {specialtySchema} from '@kushalam/domain/contract/providers';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import Text from '../Text';

/** A bought package that has usable credits. */
export default function BalanceCard({
  credit,
}: {
  credit: PackageCredit;
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {itemId, remaining, credits, receiptRecordId} = credit;

  function startBooking(): void {
    switch (credit.type) {
      case 'consult':
        return navigation.navigate('Doctors', {
          specialty: specialtySchema.safeParse(itemId).data,
        });
      case 'lab':
        return navigation.navigate('LabCheckout', {testIds: [itemId]});
      case 'home_care':
        return navigation.navigate('HomeCareCheckout', {serviceId: itemId});
    }
  }

  return (
    <Card testID="balance" tone="sage">
      <Text variant="heading" headingLevel={3}>
        {format.localize(credit.name)}
      </Text>
      <Card isInner tone="mint" style={styles.balance}>
        <Text variant="title">
          {t('packages.remaining', {remaining, credits})}
        </Text>
        <Text>{format.localize(credit.itemName)}</Text>
        <Text variant="small" color="muted">
          {t('packages.useBy', {date: format.date(credit.expiresAt)})}
        </Text>
      </Card>
      <ButtonRow>
        {receiptRecordId ? (
          <Button
            variant="white"
            label={t('bookings.detail.receipt')}
            onPress={() =>
              navigation.navigate('RecordDetail', {recordId: receiptRecordId})
            }
          />
        ) : null}
        <Button label={t('packages.book')} onPress={startBooking} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  balance: {gap: 0},
});
