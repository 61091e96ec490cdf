import type {Provider} from '@kushalam/domain/contract/providers';
import {toIndiaDate} from '@kushalam/domain/time';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme';
import type {ConsultDefaults} from '../../utils/consults';
import SlotButton, {MIN_SLOT_WIDTH} from '../bookings/SlotButton';
import Card from '../Card';
import Divider from '../Divider';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';
import ProviderProfile from './ProviderProfile';

interface ProviderCardProps {
  provider: Provider;
  defaults: ConsultDefaults | undefined;
}

export default function ProviderCard({
  provider,
  defaults,
}: ProviderCardProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {useFontScale} = useDevice();
  const flexBasis = MIN_SLOT_WIDTH * useFontScale();
  const firstDate = provider.slots[0] && toIndiaDate(provider.slots[0].start);
  const slots = provider.slots.filter(
    slot => toIndiaDate(slot.start) === firstDate,
  );

  return (
    <Card testID="provider">
      <Touchable
        onPress={() =>
          navigation.navigate('Doctor', {
            ...defaults,
            providerId: provider.userId,
          })
        }
        style={styles.profile}>
        <ProviderProfile provider={provider} />
        <Divider />
        <Row wrap gap={0}>
          <Text variant="smallStrong" style={styles.day}>
            {firstDate
              ? format.relativeDate(firstDate)
              : t('consults.provider.noSlots')}
          </Text>
          <Row gap={0}>
            {firstDate ? (
              <Text variant="smallStrong" color="forest">
                {t('consults.provider.allSlots')}
              </Text>
            ) : null}
            <Icon name="chevron-right" size={20} color="forest" />
          </Row>
        </Row>
      </Touchable>
      {slots.length > 0 && (
        <Row wrap gap={spacing.sm}>
          {slots.map(slot => (
            <SlotButton
              key={slot.id}
              tone="sage"
              label={format.time(slot.start)}
              aria-label={`${format.dateTime(slot.start)}: ${provider.name}`}
              onPress={() =>
                navigation.navigate('ConsultCheckout', {...defaults, slot})
              }
              style={{flexBasis}}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  profile: {gap: spacing.sm},
  day: {flexGrow: 1, paddingRight: spacing.sm},
});
