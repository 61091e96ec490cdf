import {INDIA_NUMBERS} from '@kushalam/domain/emergency/emergencyNumbers';
import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {useContext, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useCallerCountry} from '../../hooks/emergency/useCallerCountry';
import {colors, radii, spacing, TOUCH_TARGET} from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import BannerNumbers from './BannerNumbers';

/** From this text size on, the numbers go under the message. */
const STACKED_FONT_SCALE = 1.4;
const NARROW_WIDTH = 360;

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
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const isOnHelpScreen = route?.name === 'Emergency';
  const canOpenHelp = navigation !== undefined && !isOnHelpScreen;

  function getDetail(): string | null {
    if (country === 'unlisted') {
      return t('emergency.banner.indiaOnly');
    }
    if (!hasHeadline) {
      return null;
    }
    const moreHelp = t('emergency.banner.moreHelp');
    const hint = hasForeignNumber
      ? t('emergency.country.change')
      : t('emergency.numbers.ambulanceWithNumber', {
          number: INDIA_NUMBERS.ambulance,
        });
    return isNarrow ? moreHelp : `${hint} · ${moreHelp}`;
  }

  const title = t(
    isOnHelpScreen
      ? 'emergency.banner.helpScreenTitle'
      : 'emergency.banner.title',
  );
  const headlineVariant = isNarrow ? 'smallStrong' : 'bodyStrong';
  const detail = getDetail();
  const chevron = canOpenHelp ? '\u00A0›' : '';
  const messageStyle = [styles.message, !isStacked && styles.inlineMessage];
  const message = (
    <>
      {!isFull && !isStacked && <Icon name="emergency" size={18} color="red" />}
      <View style={styles.text}>
        <Text variant={hasHeadline ? headlineVariant : 'small'} color="red">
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
        isStacked ? styles.stacked : styles.inline,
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
  // Both are reversed, so that a screen reader reaches the call button first.
  stacked: {flexDirection: 'column-reverse'},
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
