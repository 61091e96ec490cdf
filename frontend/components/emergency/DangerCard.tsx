import {INDIA_NUMBERS} from '@kushalam/domain/emergency/emergencyNumbers';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useCallerCountry} from '../../hooks/emergency/useCallerCountry';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {colors} from '../../theme';
import Card from '../Card';
import Text from '../Text';
import CallPill from './CallPill';
import DangerSignList, {type DangerSignListProps} from './DangerSignList';
import EmergencyCallButtons from './EmergencyCallButtons';

function DangerAlert({signs}: DangerSignListProps): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useDevice();
  const {country, number} = useCallerCountry();
  const helpline = t('emergency.numbers.talkToSomeone', {
    number: INDIA_NUMBERS.mentalHealth,
  });

  useAnnouncement(
    `${t('emergency.danger.title', {number})} ${signs.map(sign => t(`emergency.signs.${sign}`)).join('. ')}`,
  );
  useEffect(() => haptics.playFeedback('warning'), [haptics]);

  return (
    <Card testID="danger-card" tone="red" style={styles.card}>
      <DangerSignList signs={signs} />
      <EmergencyCallButtons />
      {signs.includes('self_harm') && (
        <CallPill
          isOutlined
          number={INDIA_NUMBERS.mentalHealth}
          text={
            country === 'IN'
              ? helpline
              : `${helpline} (${t('emergency.country.inIndia')})`
          }
        />
      )}
      <Text variant="small">{t('emergency.danger.doNotWait')}</Text>
    </Card>
  );
}

/** Draws nothing for an empty list: the absence of a sign is never shown as reassurance. */
export default function DangerCard({
  signs,
}: DangerSignListProps): ReactElement | null {
  return signs.length > 0 ? <DangerAlert signs={signs} /> : null;
}

const styles = StyleSheet.create({
  card: {borderWidth: 2, borderColor: colors.red},
});
