import {QUEUE_TIMEOUT_MINUTES} from '@kushalam/domain/bookings/consultJourney';
import type {ConsultDetails} from '@kushalam/domain/contract/consults';
import type {ConsultantKind} from '@kushalam/domain/contract/providers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CountdownCircleTimer} from 'react-native-countdown-circle-timer';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {colors, spacing} from '../../theme';
import Card from '../Card';
import Text from '../Text';

const MINUTE_SECONDS = 60;

function formatSeconds(seconds: number): string {
  const minutes = Math.floor(seconds / MINUTE_SECONDS);
  return `${minutes}:${String(seconds % MINUTE_SECONDS).padStart(2, '0')}`;
}

interface QueueCountdownProps extends NonNullable<ConsultDetails['queue']> {
  kind: ConsultantKind;
}

/** The countdown only informs: the server ends the wait and refunds. */
export default function QueueCountdown({
  position,
  onlineCount,
  remainingSeconds,
  kind,
}: QueueCountdownProps): ReactElement {
  const {t} = useTranslation();
  const positionLabel =
    position === 1
      ? t('consults.now.next')
      : t('consults.now.position', {position});
  useAnnouncement(positionLabel);
  return (
    <Card isInner tone="white" style={styles.card}>
      <CountdownCircleTimer
        key={remainingSeconds}
        isPlaying
        duration={QUEUE_TIMEOUT_MINUTES * MINUTE_SECONDS}
        initialRemainingTime={remainingSeconds}
        updateInterval={1}
        size={148}
        strokeWidth={10}
        colors={colors.forest}
        trailColor={colors.mint}>
        {({remainingTime}) => (
          <View accessible role="timer">
            <Text variant="headline" align="center" allowFontScaling={false}>
              {formatSeconds(remainingTime)}
            </Text>
            <Text
              variant="small"
              color="muted"
              align="center"
              allowFontScaling={false}>
              {t('consults.now.remaining')}
            </Text>
          </View>
        )}
      </CountdownCircleTimer>
      <Text variant="heading" align="center">
        {positionLabel}
      </Text>
      <Text
        variant="small"
        color={onlineCount > 0 ? 'muted' : 'amber'}
        align="center">
        {onlineCount > 0
          ? t(`consults.now.${kind}.online`, {count: onlineCount})
          : t(`consults.now.${kind}.nobodyOnline`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', paddingVertical: spacing.lg},
});
