import {
  addressFieldsSchema,
  addressRoutes,
} from '@kushalam/domain/contract/addresses';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {spacing} from '../../theme';
import Card from '../Card';
import DiscardGuard from '../DiscardGuard';
import SubmitButton from '../SubmitButton';
import TextField from '../TextField';

const PLACE_FIELDS = [
  {name: 'line', nextName: 'locality'},
  {name: 'locality', nextName: 'city'},
  {name: 'city', nextName: 'pinCode'},
] as const;

interface AddressFormProps {
  onSaved: (addressId: string) => void;
}

export default function AddressForm({onSaved}: AddressFormProps): ReactElement {
  const {t} = useTranslation();
  const addition = useApiMutation(addressRoutes.addAddress, {
    invalidates: [addressRoutes.listAddresses],
  });
  const form = useSchemaForm(addressFieldsSchema, {
    defaultValues: {
      line: '',
      locality: '',
      city: '',
      pinCode: '',
      landmark: '',
    },
    async onSubmit(body) {
      const address = await addition.mutateAsync({body});
      onSaved(address.id);
    },
  });

  return (
    <Card tone="white" style={styles.card}>
      {PLACE_FIELDS.map(({name, nextName}) => (
        <TextField
          key={name}
          control={form.control}
          name={name}
          label={t(`bookings.address.${name}`)}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus(nextName)}
        />
      ))}
      <TextField
        control={form.control}
        name="pinCode"
        label={t('bookings.address.pinCode')}
        autoComplete="postal-code"
        inputMode="numeric"
      />
      <TextField
        control={form.control}
        name="landmark"
        label={t('bookings.address.landmark')}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('bookings.address.save')} />
      <DiscardGuard when={form.hasUnsavedChanges} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
