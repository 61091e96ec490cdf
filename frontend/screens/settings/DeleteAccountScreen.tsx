import {
  accountRoutes,
  type DeletionPreview,
} from '@kushalam/domain/contract/account';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import ErrorText from '../../components/ErrorText';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ArchiveButton from '../../components/settings/ArchiveButton';
import DeletionEffects from '../../components/settings/DeletionEffects';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useApiQuery} from '../../hooks/useApiQuery';
import {useSignOut, useUser} from '../../hooks/useSession';
import {showToast} from '../../utils/toast';

export default function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation();
  const user = useUser();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const query = useApiQuery(
    accountRoutes.getDeletionPreview,
    {},
    {
      events: ['member.changed', 'booking.status'],
      persist: false,
      staleTime: 0,
    },
  );
  const deletion = useApiMutation(accountRoutes.requestDeletion, {
    onSuccess() {
      signOut();
      showToast({
        title: t('account.closed.title'),
        message: t('account.deletion.keepHint'),
        outlastsSession: true,
      });
    },
  });

  function requestDeletion({refundPaise}: DeletionPreview): void {
    deletion.mutate(
      {body: {expectedRefundPaise: refundPaise}},
      // The refunds behind the dialog may have changed.
      {onError: () => setIsConfirming(false)},
    );
  }

  return (
    <Screen
      title={t('account.deletion.title')}
      subtitle={user?.name ?? undefined}
      query={query}>
      <QueryView query={query}>
        {preview => (
          <>
            <DeletionEffects preview={preview} />
            <ArchiveButton label={t('account.deletion.downloadFirst')} />
            <ErrorText error={deletion.error} />
            <Button
              variant="danger"
              label={t('account.deletion.submit')}
              onPress={() => setIsConfirming(true)}
            />
            <ConfirmDialog
              isVisible={isConfirming}
              isDestructive
              title={t('account.deletion.confirmTitle')}
              message={t('account.deletion.confirmMessage')}
              confirmLabel={t('common.delete')}
              isLoading={deletion.isPending}
              onConfirm={() => requestDeletion(preview)}
              onCancel={() => setIsConfirming(false)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
