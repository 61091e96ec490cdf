import {authRoutes} from '@kushalam/domain/contract/auth';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useSignOut} from '../../hooks/useSession';
import Checkbox from '../Checkbox';
import ConfirmDialog from '../ConfirmDialog';

export default function SignOutDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const [isEverywhere, setIsEverywhere] = useState(false);
  const signOut = useSignOut();
  const signOutEverywhere = useApiMutation(authRoutes.signOutEverywhere, {
    onSuccess: signOut,
    invalidates: [],
  });

  return (
    <ConfirmDialog
      isVisible
      title={t('settings.signOutTitle')}
      message={t('settings.signOutMessage')}
      confirmLabel={t('settings.signOut')}
      isLoading={signOutEverywhere.isPending}
      error={signOutEverywhere.error}
      onConfirm={isEverywhere ? () => signOutEverywhere.mutate({}) : signOut}
      onCancel={onClose}>
      <Checkbox
        label={t('settings.signOutEverywhere')}
        description={t('settings.signOutEverywhereHint')}
        isChecked={isEverywhere}
        onChange={setIsEverywhere}
      />
    </ConfirmDialog>
  );
}
