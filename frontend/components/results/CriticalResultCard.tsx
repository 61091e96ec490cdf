import {
  criticalResultRoutes,
  type CriticalResult,
} from '@kushalam/domain/contract/criticalResults';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useFormat} from '../../hooks/useFormat';
import {useShownRecord} from '../../hooks/useShownRecord';
import {colors, spacing} from '../../theme';
import Button from '../Button';
import Card from '../Card';
import Decoration from '../Decoration';
import EmergencyCallButtons from '../emergency/EmergencyCallButtons';
import ErrorText from '../ErrorText';
import Icon from '../Icon';
import LargeText from '../LargeText';
import Row from '../Row';
import Text from '../Text';
import CriticalValues from './CriticalValues';
import PhoneButton from './PhoneButton';

export default function CriticalResultCard({
  criticalResult,
}: {
  criticalResult: CriticalResult;
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const acknowledgement = useApiMutation(
    criticalResultRoutes.acknowledgeCriticalResult,
  );
  const {
    id,
    patientName: name,
    providerKind,
    providerName,
    providerPhone,
    acknowledgedAt,
    acknowledgedByName,
  } = criticalResult;
  // The report's toast would cover this card's buttons.
  useShownRecord(criticalResult.recordId);

  return (
    <Card testID="critical-result" tone="red" style={styles.card}>
      <Row align="flex-start" gap={spacing.sm}>
        <Decoration>
          <Icon name="warning" color="red" />
        </Decoration>
        <View style={styles.heading}>
          <LargeText variant="heading" color="red" headingLevel={2}>
            {t('results.critical.heading', {name})}
          </LargeText>
          <Text variant="small" color="muted">
            {format.dateTime(criticalResult.raisedAt)}
          </Text>
        </View>
      </Row>
      <CriticalValues values={criticalResult.values} />
      <Text>{t('results.critical.advice', {name, providerName})}</Text>
      <PhoneButton
        phone={providerPhone}
        label={
          providerKind === 'lab'
            ? t('results.critical.callLab')
            : t('results.critical.callProvider', {providerName})
        }
      />
      <EmergencyCallButtons />
      {acknowledgedAt ? (
        <Text variant="small" color="muted" align="center">
          {t('results.critical.acknowledged', {
            name: acknowledgedByName,
            time: format.dateTime(acknowledgedAt),
          })}
        </Text>
      ) : null}
      {!criticalResult.isAcknowledgedByUser && (
        <Button
          variant="secondary"
          icon="check"
          label={t('results.critical.acknowledge')}
          isLoading={acknowledgement.isPending}
          onPress={() => acknowledgement.mutate({params: {id}})}
          style={styles.acknowledge}
        />
      )}
      <ErrorText error={acknowledgement.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderWidth: 2, borderColor: colors.red},
  heading: {flex: 1},
  acknowledge: {backgroundColor: colors.white},
});
