import {abhaRoutes} from '@kushalam/domain/contract/abha';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';

export default function UnlinkButton({
  memberId,
}: {
  memberId: string;
}): ReactElement {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const unlink = useApiMutation(abhaRoutes.unlinkAbha);
  return (
    <>
      <Button
        variant="secondary"
        icon="link-off"
        label={t('abha.unlink')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('abha.unlinkTitle')}
        message={t('abha.unlinkMessage')}
        confirmLabel={t('abha.unlink')}
        isLoading={unlink.isPending}
        error={unlink.error}
        onConfirm={() => unlink.mutate({params: {id: memberId}})}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
