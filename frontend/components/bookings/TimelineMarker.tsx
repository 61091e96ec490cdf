import type {TimelineEntry} from '@kushalam/domain/contract/bookings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, type ColorName, type IconName} from '../../theme';
import Icon from '../Icon';

export const MARKER_SIZE = 36;
const DOT_SIZE = 28;

const STEP_ICONS: Partial<Record<string, IconName>> = {
  booked: 'event',
  paid: 'currency-rupee',
  confirmed: 'event-available',
  on_the_way: 'two-wheeler',
  collected: 'water-drop',
  reached_lab: 'science',
  partial_report: 'description',
  patient_joined: 'videocam',
  provider_joined: 'videocam',
  call_started: 'videocam',
  checked_in: 'home',
  vitals_recorded: 'monitor-heart',
  quote_received: 'receipt-long',
  quote_accepted: 'receipt-long',
  packed: 'inventory-2',
  dispatched: 'local-shipping',
  rescheduled: 'event-repeat',
  new_window_booked: 'event-repeat',
  recollection_booked: 'event-repeat',
  refund_started: 'currency-rupee',
};

function getAppearance(entry: TimelineEntry): {
  icon: IconName;
  color: ColorName;
} {
  if (entry.isProblem) {
    return {icon: 'priority-high', color: 'amber'};
  }
  return entry.state === 'current'
    ? {icon: STEP_ICONS[entry.step] ?? 'more-horiz', color: 'ink'}
    : {icon: 'check', color: 'forest'};
}

export default function TimelineMarker({
  entry,
}: {
  entry: TimelineEntry;
}): ReactElement {
  const {t} = useTranslation();
  const {icon, color} = getAppearance(entry);
  const haloColor = entry.isProblem ? colors.amberTint : colors.sage;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`bookings.timeline.${entry.state}`)}
      style={[
        styles.halo,
        entry.state === 'current' && {backgroundColor: haloColor},
      ]}>
      {entry.state === 'upcoming' ? (
        <View style={[styles.dot, styles.upcoming]} />
      ) : (
        <View style={[styles.dot, {backgroundColor: colors[color]}]}>
          <Icon name={icon} size={17} color="white" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  upcoming: {
    borderWidth: 3,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
});
