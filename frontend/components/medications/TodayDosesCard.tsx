import type {Member} from '@kushalam/domain/contract/family';
import {getDoseStatus} from '@kushalam/domain/medications/doses';
import {toIndiaDate} from '@kushalam/domain/time';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useDoses} from '../../hooks/medications/useDoses';
import {useNextDoses} from '../../hooks/medications/useNextDoses';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {spacing, TOUCH_TARGET} from '../../theme';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';
import Touchable from '../Touchable';

/** With less room at the default text size, the button moves below the dose. */
const MIN_DOSE_WIDTH = 120;

/** Home's count of today's doses, with the next one to take. */
export default function TodayDosesCard({
  member,
}: {
  member: Member;
}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {useFontScale} = useDevice();
  const flexBasis = MIN_DOSE_WIDTH * useFontScale();
  const now = useNow();
  const today = toIndiaDate(now);
  const todaysDoses = useDoses(member.id, today).data ?? [];
  const {doses, markTaken} = useNextDoses(member.id);
  const [next] = doses;
  const isDue = !!next && getDoseStatus(next, now) === 'due';
  const dose =
    next && (isDue || toIndiaDate(next.scheduledAt) <= today) ? next : null;
  if (!dose && todaysDoses.length === 0) {
    return null;
  }

  const takenCount = todaysDoses.filter(({state}) => state === 'taken').length;
  const missedCount = todaysDoses.filter(
    ({state}) => state === 'missed',
  ).length;
  return (
    <Card tone="sage" style={styles.card}>
      <Touchable
        onPress={() =>
          navigation.navigate('Tabs', {screen: 'Medications'}, {pop: true})
        }
        style={[styles.row, styles.header]}>
        <Text variant="heading">{t('medications.today.title')}</Text>
        <Text variant="smallStrong">
          {t('medications.today.count', {
            takenCount,
            totalCount: todaysDoses.length,
          })}
          {missedCount > 0 &&
            ` · ${t('medications.today.missed', {missedCount})}`}
        </Text>
      </Touchable>
      <Card isInner tone="mint" style={styles.row}>
        {dose ? (
          <View style={[styles.dose, {flexBasis}]}>
            <Text variant="bodyStrong">{dose.name}</Text>
            <Text variant="small" color="muted">
              {format.time(dose.scheduledAt)}
            </Text>
          </View>
        ) : (
          <Text>{t('medications.today.finished')}</Text>
        )}
        {dose?.state && (
          <Badge icon="check-circle" label={t('medications.dose.saved')} />
        )}
        {dose && isDue && (
          <Button
            icon="check"
            label={t('medications.dose.take')}
            aria-label={`${t('medications.dose.take')}: ${dose.name}`}
            onPress={() => markTaken([dose])}
            style={styles.action}
          />
        )}
      </Card>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.xs, gap: 0},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  header: {minHeight: TOUCH_TARGET, paddingVertical: spacing.xs},
  // The dose takes the spare width; the button fills a line only when it wraps.
  action: {flexGrow: 1},
  dose: {
    flexGrow: 1000,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
});
