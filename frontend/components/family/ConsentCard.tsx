import {familyRoutes, type Consent} from '@kushalam/domain/contract/family';
import {formatPhone} from '@kushalam/domain/phone';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useApiMutation} from '../../hooks/useApiMutation';
import {spacing} from '../../theme';
import {describeConsent} from '../../utils/consentStatus';
import Avatar from '../Avatar';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import ConfirmDialog from '../ConfirmDialog';
import Decoration from '../Decoration';
import ErrorText from '../ErrorText';
import Row from '../Row';
import Sheet from '../Sheet';
import Text from '../Text';
import PermissionList from './PermissionList';

interface ConsentCardProps {
  consent: Consent;
  onApproved: () => void;
  onRevoked: () => void;
}

/** A request to approve or decline, or a consent to withdraw. */
export default function ConsentCard({
  consent,
  onApproved,
  onRevoked,
}: ConsentCardProps): ReactElement {
  const {t} = useTranslation();
  const [openSheet, setOpenSheet] = useState<'identity' | 'refusal'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const isPending = consent.state === 'pending';
  const approve = useApiMutation(familyRoutes.approveConsent, {
    onSuccess: onApproved,
  });
  const revoke = useApiMutation(familyRoutes.revokeConsent, {
    onSuccess: isPending ? closeSheet : onRevoked,
  });
  const params = {id: consent.id};
  const names = {manager: consent.managerName, patient: consent.patientName};

  function approveRequest(asSelf: boolean): void {
    closeSheet();
    approve.mutate({params, body: {asSelf}});
  }

  return (
    <Card tone={isPending ? 'cream' : 'white'} style={styles.card}>
      <Row>
        <Decoration>
          <Avatar name={consent.managerName} />
        </Decoration>
        <View style={styles.identity}>
          <Text variant="bodyStrong" headingLevel={2}>
            {describeConsent(consent, t)}
          </Text>
          <Text variant="small" color="muted">
            {formatPhone(consent.managerPhone)}
          </Text>
        </View>
      </Row>
      <PermissionList />
      <ErrorText error={isPending ? approve.error : revoke.error} />
      {isPending ? (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('family.consents.decline')}
            disabled={approve.isPending}
            onPress={() => setOpenSheet('refusal')}
          />
          <Button
            label={t('family.consents.approve')}
            isLoading={approve.isPending}
            onPress={() =>
              consent.isOwn ? approveRequest(true) : setOpenSheet('identity')
            }
          />
        </ButtonRow>
      ) : (
        <Button
          variant="secondary"
          label={t('family.consents.revoke')}
          isLoading={revoke.isPending}
          onPress={() => revoke.mutate({params})}
        />
      )}
      <Sheet
        isVisible={openSheet === 'identity'}
        title={t('family.consents.whoTitle', names)}
        onClose={closeSheet}>
        <Text>{t('family.consents.whoMessage', names)}</Text>
        <Button
          variant="sage"
          label={t('family.consents.asOther')}
          onPress={() => approveRequest(false)}
        />
        <Button
          variant="secondary"
          label={t('family.consents.asSelf')}
          onPress={() => approveRequest(true)}
        />
      </Sheet>
      <ConfirmDialog
        isVisible={openSheet === 'refusal'}
        title={t('family.consents.declineTitle')}
        message={t('family.consents.declineMessage', names)}
        confirmLabel={t('family.consents.decline')}
        isLoading={revoke.isPending}
        error={revoke.error}
        onConfirm={() => revoke.mutate({params})}
        onCancel={closeSheet}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  identity: {flex: 1},
});
