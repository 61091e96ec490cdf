import type {TimelineEntry, Tracking} from '@kushalam/domain/contract/bookings';
import {joinDetails} from '@kushalam/domain/text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useBookingFormat} from '../../hooks/bookings/useBookingFormat';
import {colors, spacing, TOUCH_TARGET} from '../../theme';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';
import TimelineMarker, {MARKER_SIZE} from './TimelineMarker';

const CONNECTOR_WIDTH = 3;

interface TimelineProps {
  tracking: Tracking & {timeline: TimelineEntry[]};
  /** Makes the steps that have a record pressable. */
  onOpenRecord?: (recordId: string) => void;
}

/** Draws each step from the server's texts, so a step unknown to this version still reads well. */
export default function Timeline({
  tracking,
  onOpenRecord,
}: TimelineProps): ReactElement {
  const {t} = useTranslation();
  const format = useBookingFormat();
  const {timeline} = tracking;

  function renderStep(entry: TimelineEntry, index: number): ReactElement {
    const {recordId, occurredAt, dueAt, actorName, detail, isProblem} = entry;
    const hasNewActor = actorName?.en !== timeline[index - 1]?.actorName?.en;
    const caption = joinDetails([
      occurredAt && format.dateTime(occurredAt),
      dueAt &&
        t('bookings.timeline.due', {time: format.dueTime(tracking, dueAt)}),
      actorName && (hasNewActor || isProblem) && format.localize(actorName),
      detail && !isProblem && format.localize(detail),
    ]);
    const text = (
      <View style={styles.text}>
        <Text
          variant="bodyStrong"
          color={entry.state === 'upcoming' ? 'muted' : 'ink'}>
          {format.localize(entry.title)}
        </Text>
        {caption ? (
          <Text variant="small" color="muted">
            {caption}
          </Text>
        ) : null}
        {detail && isProblem && (
          <Text variant="small" color="amber">
            {format.localize(detail)}
          </Text>
        )}
      </View>
    );
    return recordId && onOpenRecord ? (
      <Touchable onPress={() => onOpenRecord(recordId)} style={styles.link}>
        {text}
        <Icon name="chevron-right" />
      </Touchable>
    ) : (
      text
    );
  }

  return (
    <Card
      tone="white"
      role="list"
      aria-label={t('bookings.timeline.title')}
      style={styles.card}>
      {timeline.map((entry, index) => {
        const nextEntry = timeline[index + 1];
        return (
          <Row
            key={entry.key}
            role="listitem"
            align="flex-start"
            gap={spacing.sm}
            style={nextEntry && styles.spaced}>
            {nextEntry && (
              <View
                style={[
                  styles.connector,
                  nextEntry.state !== 'upcoming' && styles.passed,
                ]}
              />
            )}
            <TimelineMarker entry={entry} />
            {renderStep(entry, index)}
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: spacing.md},
  spaced: {paddingBottom: spacing.sm},
  connector: {
    position: 'absolute',
    top: MARKER_SIZE / 2,
    bottom: -MARKER_SIZE / 2,
    left: (MARKER_SIZE - CONNECTOR_WIDTH) / 2,
    width: CONNECTOR_WIDTH,
    backgroundColor: colors.line,
  },
  passed: {backgroundColor: colors.forest},
  text: {flex: 1, paddingTop: 6},
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
  },
});
