import {consultRoutes} from '@kushalam/domain/contract/consults';
import {MINUTE_MS} from '@kushalam/domain/time';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useApiQuery} from '../../hooks/useApiQuery';
import Button from '../Button';
import Card from '../Card';
import ErrorText from '../ErrorText';
import Icon from '../Icon';
import SectionTitle from '../SectionTitle';
import Text from '../Text';
import QueueCard from './QueueCard';

/** Keeps the day's own consults in reach when the queue is long. */
const MAX_CARD_COUNT = 3;

/** The Consult Now toggle and the patients who have waited longest. */
export default function OnDemandQueue(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useApiQuery(
    consultRoutes.getQueue,
    {},
    {
      events: ['offer.changed', 'booking.status'],
      persist: false,
      // The server counts a doctor as online only while these requests arrive.
      refetchInterval: MINUTE_MS,
    },
  );
  const toggle = useApiMutation(consultRoutes.setOnDemand, {
    invalidates: [consultRoutes.getQueue],
  });
  if (!query.data) {
    return <ErrorText error={query.error} />;
  }

  const {items, currentJobId} = query.data;
  const {onDemand} = toggle.isPending ? toggle.variables.body : query.data;
  return (
    <>
      <Card
        role="switch"
        aria-checked={onDemand}
        tone={onDemand ? 'sage' : 'mist'}
        onPress={() => toggle.mutate({body: {onDemand: !onDemand}})}
        style={styles.toggle}>
        <View style={styles.text}>
          <Text variant="heading">{t('consults.now.title')}</Text>
          <Text variant="small">
            {t(onDemand ? 'consults.queue.on' : 'consults.queue.off')}
          </Text>
        </View>
        <Icon
          name={onDemand ? 'toggle-on' : 'toggle-off'}
          size={60}
          color={onDemand ? 'ink' : 'outline'}
        />
      </Card>
      <ErrorText error={toggle.error} />
      {items.length > 0 && (
        <SectionTitle
          title={t('consults.queue.waiting', {waitingCount: items.length})}
        />
      )}
      {items.length > 0 && currentJobId !== null && (
        <Button
          label={t('consults.queue.finishFirst')}
          onPress={() =>
            navigation.navigate('JobDetail', {bookingId: currentJobId})
          }
        />
      )}
      {items.slice(0, MAX_CARD_COUNT).map(entry => (
        <QueueCard
          key={entry.id}
          entry={entry}
          canAccept={currentJobId === null}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1},
});
