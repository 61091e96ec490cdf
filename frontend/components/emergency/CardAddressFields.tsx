import {
  addressRoutes,
  formatAddress,
  type Address,
} from '@kushalam/domain/contract/addresses';
import type {ReactElement} from 'react';
import {Controller, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {EmergencyCardForm} from '../../hooks/emergency/useEmergencyCardForm';
import {useApiQuery} from '../../hooks/useApiQuery';
import {spacing} from '../../theme';
import Checkbox from '../Checkbox';
import Chip from '../Chip';
import Row from '../Row';
import SectionTitle from '../SectionTitle';
import TextField from '../TextField';

const MAX_SUGGESTION_COUNT = 4;

interface CardAddressFieldsProps {
  form: EmergencyCardForm;
  isOwnCard: boolean;
}

export default function CardAddressFields({
  form: {control, setValue},
  isOwnCard,
}: CardAddressFieldsProps): ReactElement {
  const {t} = useTranslation();
  const savedAddresses =
    useApiQuery(addressRoutes.listAddresses, {}).data?.items ?? [];
  const isEmpty = useWatch({control, name: 'address'}) === '';

  function copyAddress(address: Address): void {
    setValue('address', formatAddress(address), {shouldDirty: true});
    setValue('landmark', address.landmark, {shouldDirty: true});
  }

  return (
    <>
      <SectionTitle title={t('emergency.form.whereTitle')} />
      <TextField
        control={control}
        name="address"
        label={t('emergency.card.address')}
        hint={t('emergency.form.addressHint')}
        multiline
      />
      {isEmpty && savedAddresses.length > 0 && (
        <Row wrap gap={spacing.sm}>
          {savedAddresses.slice(0, MAX_SUGGESTION_COUNT).map(address => (
            <Chip
              key={address.id}
              role="button"
              icon="place"
              label={t('emergency.form.useAddress', {
                address: `${address.locality}, ${address.city}`,
              })}
              onPress={() => copyAddress(address)}
            />
          ))}
        </Row>
      )}
      <TextField
        control={control}
        name="landmark"
        label={t('emergency.card.landmark')}
      />
      {!isOwnCard && (
        <Controller
          control={control}
          name="livesElsewhere"
          render={({field}) => (
            <Checkbox
              label={t('emergency.form.livesElsewhere')}
              description={t('emergency.form.livesElsewhereHint')}
              isChecked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </>
  );
}
