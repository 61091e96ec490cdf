import type {HealthRecord} from '@kushalam/domain/contract/records';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../Button';

/** Starts an order from a prescription record. */
export default function OrderMedicinesButton({
  record: {id, memberId, title, localizedTitle, date},
}: {
  record: HealthRecord;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="medication"
      label={t('medicines.order.title')}
      onPress={() =>
        navigation.navigate('Medicines', {
          memberId,
          prescription: {id, title, localizedTitle, date},
        })
      }
    />
  );
}
