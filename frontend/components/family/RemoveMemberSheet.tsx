import {
  familyRoutes,
  hasConsent,
  type Member,
} from '@kushalam/domain/contract/family';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useMemberPermissions} from '../../hooks/account/useMemberPermissions';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useScreenExit} from '../../hooks/useScreenExit';
import {showToast} from '../../utils/toast';
import Button from '../Button';
import Callout from '../Callout';
import ConfirmDialog from '../ConfirmDialog';
import QueryView from '../QueryView';
import ArchiveButton from '../settings/ArchiveButton';
import Sheet from '../Sheet';
import Text from '../Text';

interface RemoveMemberSheetProps {
  member: Member;
  onClose: () => void;
}

export default function RemoveMemberSheet({
  member,
  onClose,
}: RemoveMemberSheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {closeScreen} = useScreenExit();
  const {id, name} = member;
  const permissions = useMemberPermissions(id);
  const removal = useApiMutation(familyRoutes.removeMember, {
    onSuccess() {
      closeScreen();
      showToast({title: t('family.remove.removed', {name})});
    },
  });
  const title = t('family.remove.title', {name});

  function openBookings(): void {
    navigation.navigate(
      'Tabs',
      {screen: 'Bookings', params: {memberId: id}},
      {pop: true},
    );
  }

  if (!permissions.data?.canRemove) {
    return (
      <Sheet isVisible title={title} onClose={onClose}>
        <QueryView query={permissions}>
          {() => (
            <>
              <Text>{t('family.remove.liveBooking', {name})}</Text>
              <Button
                label={t('family.remove.openBookings')}
                onPress={openBookings}
              />
            </>
          )}
        </QueryView>
      </Sheet>
    );
  }

  const {removalPurgesHistory} = permissions.data;
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={title}
      confirmLabel={t('family.remove.confirm')}
      isLoading={removal.isPending}
      error={removal.error}
      onConfirm={() => removal.mutate({params: {id}})}
      onCancel={onClose}>
      {removalPurgesHistory ? (
        <Callout
          icon="delete-outline"
          title={t('family.remove.purgeTitle')}
          message={t('family.remove.purgeMessage', {name})}
        />
      ) : (
        <Text>{t('family.remove.message', {name})}</Text>
      )}
      {removalPurgesHistory && hasConsent(member) && (
        <ArchiveButton memberId={id} label={t('family.remove.downloadFirst')} />
      )}
    </ConfirmDialog>
  );
}
