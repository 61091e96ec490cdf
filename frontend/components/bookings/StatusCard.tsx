import {isCancelled} from '@kushalam/domain/bookings/journeyState';
import type {Tracking} from '@kushalam/domain/contract/bookings';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useBookingFormat} from '../../hooks/bookings/useBookingFormat';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing, tones, type Tone} from '../../theme';
import {isAwaitingSlot, needsAttention} from '../../utils/bookings';
import Card from '../Card';
import Decoration from '../Decoration';
import Icon from '../Icon';
import LargeText from '../LargeText';
import Row from '../Row';
import Text from '../Text';
import FirstPromise from './FirstPromise';

interface StatusCardProps extends PropsWithChildren {
  tracking: Tracking;
  headline: string;
}

function getTone(tracking: Tracking): Tone {
  if (needsAttention(tracking)) {
    return 'amber';
  }
  return isCancelled(tracking) ? 'mist' : 'sage';
}

/** Where a booking stands, what comes next and by when. */
export default function StatusCard({
  tracking,
  headline,
  children,
}: StatusCardProps): ReactElement {
  const {t} = useTranslation();
  const format = useBookingFormat();
  const {nextStep} = tracking;
  const tone = getTone(tracking);
  useAnnouncement(headline);

  return (
    <Card tone={tone} style={styles.card}>
      <LargeText
        variant="title"
        headingLevel={2}
        color={tones[tone].foreground}>
        {headline}
      </LargeText>
      {nextStep && (
        <Card isInner tone={tone === 'sage' ? 'mint' : 'white'}>
          <Row>
            <Decoration>
              <Icon name={nextStep.isOverdue ? 'alarm' : 'schedule'} />
            </Decoration>
            <View style={styles.text}>
              {isAwaitingSlot(tracking) ? (
                <Text variant="bodyStrong">{format.window(tracking)}</Text>
              ) : (
                <View accessible style={styles.due}>
                  <Text>
                    {t('bookings.dueLabel', {
                      title: format.localize(nextStep.title),
                    })}
                  </Text>
                  <Text variant="bodyStrong">
                    {format.dueTime(tracking, nextStep.dueAt)}
                  </Text>
                </View>
              )}
              <FirstPromise nextStep={nextStep} />
              <Text variant="small" color="muted">
                {format.localize(nextStep.hint)}
              </Text>
            </View>
          </Row>
        </Card>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10},
  text: {flex: 1},
  // The time moves to the next line whole.
  due: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs},
});
