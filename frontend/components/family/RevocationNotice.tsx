import {familyRoutes, type Consent} from '@kushalam/domain/contract/family';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useIsFamilyAccount} from '../../hooks/useIsFamilyAccount';
import Button from '../Button';
import Callout from '../Callout';
import ErrorText from '../ErrorText';

/** Confirms a withdrawal, which takes one tap, and offers to undo it. */
export default function RevocationNotice({
  consent,
}: {
  consent: Consent;
}): ReactElement {
  const {t} = useTranslation();
  const undo = useApiMutation(familyRoutes.approveConsent);
  const canApprove = useIsFamilyAccount();
  return (
    <Callout
      tone="mint"
      icon="check-circle"
      title={t('family.status.withdrawn')}
      message={t('family.consents.revoked', {manager: consent.managerName})}>
      <ErrorText error={undo.error} />
      {canApprove && (
        <Button
          variant="white"
          icon="undo"
          label={t('family.consents.undo')}
          isLoading={undo.isPending}
          onPress={() =>
            undo.mutate({
              params: {id: consent.id},
              body: {asSelf: consent.isOwn},
            })
          }
        />
      )}
    </Callout>
  );
}
