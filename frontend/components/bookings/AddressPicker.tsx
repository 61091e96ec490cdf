import {
  addressRoutes,
  formatAddress,
  type Address,
} from '@kushalam/domain/contract/addresses';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useApiMutation} from '../../hooks/useApiMutation';
import {spacing} from '../../theme';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';
import IconButton from '../IconButton';
import OptionRow from '../OptionRow';
import Row from '../Row';
import AddressForm from './AddressForm';

interface AddressPickerProps {
  addresses: Address[];
  /** Undefined shows the form for a new address. */
  value: string | undefined;
  onChange: (addressId: string | null) => void;
}

export default function AddressPicker({
  addresses,
  value,
  onChange,
}: AddressPickerProps): ReactElement {
  const {t} = useTranslation();
  const [addressToDelete, setAddressToDelete] = useState<Address | null>(null);
  const deletion = useApiMutation(addressRoutes.deleteAddress, {
    onSuccess: () => setAddressToDelete(null),
    invalidates: [addressRoutes.listAddresses],
  });

  return (
    <View style={styles.list}>
      {addresses.map(address => (
        <Row key={address.id} gap={0}>
          <View style={styles.option}>
            <OptionRow
              role="radio"
              label={address.line}
              description={`${address.locality}, ${address.city} ${address.pinCode}`}
              isChecked={address.id === value}
              onPress={() => onChange(address.id)}
            />
          </View>
          <IconButton
            variant="plain"
            icon="delete-outline"
            label={t('bookings.address.delete', {line: address.line})}
            onPress={() => {
              deletion.reset();
              setAddressToDelete(address);
            }}
          />
        </Row>
      ))}
      {value ? (
        <Button
          isCompact
          variant="link"
          icon="add"
          label={t('bookings.address.add')}
          onPress={() => onChange(null)}
        />
      ) : (
        <AddressForm onSaved={onChange} />
      )}
      {addressToDelete && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('bookings.address.deleteTitle')}
          message={t('bookings.address.deleteMessage', {
            address: formatAddress(addressToDelete),
          })}
          confirmLabel={t('common.delete')}
          isLoading={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate({params: {id: addressToDelete.id}})}
          onCancel={() => setAddressToDelete(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  option: {flex: 1},
});
