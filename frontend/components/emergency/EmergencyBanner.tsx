import {INDIA_NUMBERS} from '@kushalam/domain/emergency/emergencyNumbers';
import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {useContext, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useCallerCountry} from '../../hooks/emergency/useCallerCountry';
import {colors, radii, spacing, TOUCH_TARGET} from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import BannerNumbers from './BannerNumbers';

/** From this text size on, the message goes under the numbers. */
const STACKED_FONT_SCALE = 1.4;

interface EmergencyBannerProps {
  variant: 'full' | 'strip';
}

/** Needs no navigator, session, network or stored data, so start-up and crash screens can draw it. */
export default function EmergencyBanner({
  variant,
}: EmergencyBannerProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const {useFontScale} = useDevice();
  const isStacked = useFontScale() >= STACKED_FONT_SCALE;
  const {country, hasForeignNumber} = useCallerCountry();
  const isFull = variant === 'full';
  const hasHeadline = isFull && !isStacked;
  const canOpenHelp = navigation !== undefined && route?.name !== 'Emergency';

  function getDetail(): string | null {
    if (country === 'unlisted') {
      return t('emergency.banner.indiaOnly');
    }
    if (!hasHeadline) {
      return null;
    }
    const hint = hasForeignNumber
      ? t('emergency.country.change')
      : t('emergency.numbers.ambulanceWithNumber', {
          number: INDIA_NUMBERS.ambulance,
        });
    return `${hint} · ${t('emergency.banner.moreHelp')}`;
  }

  const title = t('emergency.banner.title');
  const detail = getDetail();
  const chevron = canOpenHelp ? '\u00A0›' : '';
  const messageStyle = [styles.message, !isStacked && styles.inlineMessage];
  const message = (
    <>
      {!isFull && !isStacked && <Icon name="emergency" size={18} color="red" />}
      <View style={styles.text}>
        <Text variant={hasHeadline ? 'bodyStrong' : 'small'} color="red">
          {detail ? title : title + chevron}
        </Text>
        {detail ? <Text variant="small">{detail + chevron}</Text> : null}
      </View>
    </>
  );

  return (
    <View
      testID="emergency-banner"
      style={[
        styles.banner,
        !isStacked && styles.inline,
        isFull && styles.full,
      ]}>
      <BannerNumbers isFull={isFull} />
      {canOpenHelp ? (
        <Touchable
          aria-label={[title, detail, t('emergency.screen.title')]
            .filter(Boolean)
            .join('. ')}
          onPress={() => navigation.navigate('Emergency')}
          style={messageStyle}>
          {message}
        </Touchable>
      ) : (
        <View style={messageStyle}>{message}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: spacing.lg, backgroundColor: colors.redTint},
  // Reversed, so that a screen reader reaches the call button first.
  inline: {flexDirection: 'row-reverse', alignItems: 'center', gap: spacing.sm},
  full: {paddingVertical: spacing.sm, borderRadius: radii.card},
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
  },
  inlineMessage: {flex: 1},
  text: {flex: 1},
});
