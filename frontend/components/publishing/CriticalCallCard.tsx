import type {LabCriticalResult} from '@kushalam/domain/contract/criticalResults';
import {formatPhone} from '@kushalam/domain/phone';
import {joinDetails} from '@kushalam/domain/text';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {colors, spacing} from '../../theme';
import Button from '../Button';
import Callout from '../Callout';
import LargeText from '../LargeText';
import CriticalValues from '../results/CriticalValues';
import PhoneButton from '../results/PhoneButton';
import Text from '../Text';
import AlertWithdrawalDialog from './AlertWithdrawalDialog';
import CallRecordSheet from './CallRecordSheet';

const STATUS_APPEARANCES = {
  needsCall: {tone: 'red', icon: 'warning'},
  waiting: {tone: 'amber', icon: 'hourglass-top'},
  informed: {tone: 'mint', icon: 'check-circle'},
} as const;

function getCallStatus({
  needsCall,
  acknowledgedAt,
  calls,
}: LabCriticalResult): keyof typeof STATUS_APPEARANCES {
  if (needsCall) {
    return 'needsCall';
  }
  return acknowledgedAt || calls.some(({outcome}) => outcome === 'reached')
    ? 'informed'
    : 'waiting';
}

/** One critical result as its lab follows it up. */
export default function CriticalCallCard({
  criticalResult,
}: {
  criticalResult: LabCriticalResult;
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const [openSheet, setOpenSheet] = useState<'call' | 'withdrawal' | null>(
    null,
  );
  const {
    id,
    patientName,
    raisedAt,
    acknowledgedAt,
    acknowledgedByName,
    phones,
    patientPhone,
    calls,
  } = criticalResult;
  const status = getCallStatus(criticalResult);

  return (
    <Callout
      {...STATUS_APPEARANCES[status]}
      title={t(`publishing.calls.${status}`)}
      message={t('publishing.calls.raised', {time: format.dateTime(raisedAt)})}>
      <View style={styles.body}>
        <LargeText variant="heading" headingLevel={2}>
          {t('results.critical.heading', {name: patientName})}
        </LargeText>
        <CriticalValues values={criticalResult.values} />
        {calls.map(({callerName, calleeName, outcome, calledAt}, index) => (
          <Text key={index} variant="small">
            {joinDetails([
              t('publishing.calls.entry', {callerName, calleeName}),
              t(`publishing.calls.${outcome}`),
              format.dateTime(calledAt),
            ])}
          </Text>
        ))}
        {acknowledgedAt ? (
          <Text variant="small">
            {t('results.critical.acknowledged', {
              name: acknowledgedByName,
              time: format.dateTime(acknowledgedAt),
            })}
          </Text>
        ) : null}
        {status !== 'informed' && (
          <>
            {phones.map((phone, index) => (
              <PhoneButton
                key={phone}
                phone={phone}
                tone={index === 0 ? 'ink' : 'white'}
                label={t(
                  phone === patientPhone
                    ? 'publishing.calls.callPatient'
                    : 'publishing.calls.callFamily',
                )}
                caption={formatPhone(phone)}
              />
            ))}
            <Button
              variant="secondary"
              icon="edit-note"
              label={t('publishing.calls.record')}
              onPress={() => setOpenSheet('call')}
              style={styles.record}
            />
          </>
        )}
        <Button
          variant="link"
          label={t('publishing.calls.withdraw')}
          onPress={() => setOpenSheet('withdrawal')}
        />
      </View>
      <CallRecordSheet
        criticalResultId={id}
        isVisible={openSheet === 'call'}
        onClose={() => setOpenSheet(null)}
      />
      <AlertWithdrawalDialog
        criticalResultId={id}
        isVisible={openSheet === 'withdrawal'}
        onClose={() => setOpenSheet(null)}
      />
    </Callout>
  );
}

const styles = StyleSheet.create({
  body: {gap: spacing.sm},
  record: {backgroundColor: colors.white},
});
