import {
  getRecordTitle,
  type HealthRecord,
  type RecordType,
} from '@kushalam/domain/contract/records';
import {formatDate} from '@kushalam/domain/dateFormat';
import {joinDetails} from '@kushalam/domain/text';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import {spacing, TOUCH_TARGET, type IconName} from '../../theme';
import Badge from '../Badge';
import Card from '../Card';
import Decoration from '../Decoration';
import IconBox from '../IconBox';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';

const TYPE_ICONS: Record<RecordType, IconName> = {
  lab_report: 'science',
  prescription: 'medication',
  bill: 'receipt-long',
  document: 'description',
  vitals: 'monitor-heart',
};

export interface RecordCardProps {
  record: HealthRecord;
  /** Shown in a list that mixes members. */
  memberName?: string;
  /** A control beside the pressable area. */
  action?: ReactNode;
}

export default function RecordCard({
  record,
  memberName,
  action,
}: RecordCardProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const {isUnread, isCorrected, hasCriticalResult, outsideRangeCount, type} =
    record;
  const isPartial = record.reportStatus === 'partial';

  return (
    <Card
      testID="record"
      tone={type === 'lab_report' ? 'cream' : 'white'}
      style={styles.card}>
      <Touchable
        onPress={() =>
          navigation.navigate('RecordDetail', {recordId: record.id})
        }
        style={styles.content}>
        <Row align="flex-start">
          <Decoration>
            <IconBox
              icon={TYPE_ICONS[type]}
              tone={type === 'lab_report' ? 'sage' : 'mint'}
            />
          </Decoration>
          <View style={styles.text}>
            <View style={action ? styles.besideAction : undefined}>
              <Text variant="bodyStrong">
                {getRecordTitle(record, language)}
              </Text>
              <Text variant="small" color="muted">
                {joinDetails([memberName, formatDate(record.date, language)])}
              </Text>
            </View>
            <Text variant="small" color="muted">
              {joinDetails([
                t(`records.types.${type}`),
                record.source === 'user'
                  ? t('records.addedByFamily')
                  : record.providerName,
              ])}
            </Text>
            {(isUnread ||
              isCorrected ||
              isPartial ||
              hasCriticalResult ||
              outsideRangeCount > 0) && (
              <Row wrap gap={spacing.xs} style={styles.badges}>
                {isUnread && (
                  <Badge tone="ink" label={t('records.badges.unread')} />
                )}
                {hasCriticalResult && (
                  <Badge tone="solidRed" label={t('results.critical.title')} />
                )}
                {outsideRangeCount > 0 && (
                  <Badge
                    tone="amber"
                    label={t('records.badges.outsideRange', {
                      count: outsideRangeCount,
                    })}
                  />
                )}
                {isPartial && <Badge label={t('records.badges.partial')} />}
                {isCorrected && <Badge label={t('records.badges.corrected')} />}
              </Row>
            )}
          </View>
        </Row>
      </Touchable>
      <View style={styles.action}>{action}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  content: {gap: spacing.sm, padding: spacing.md},
  besideAction: {paddingRight: TOUCH_TARGET + spacing.xs},
  text: {flex: 1},
  badges: {paddingTop: spacing.sm},
  action: {position: 'absolute', top: spacing.sm, right: spacing.sm},
});
