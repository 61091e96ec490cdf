import {INDIA_NUMBERS} from '@kushalam/domain/emergency/emergencyNumbers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useCallerCountry} from '../../hooks/emergency/useCallerCountry';
import {colors, effects, radii, spacing, TOUCH_TARGET} from '../../theme';
import Callout from '../Callout';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import CallButton from './CallButton';
import CountryRow from './CountryRow';
import NumberTile from './NumberTile';

/** From this text size on, the main number needs the card's whole width to stay on one line. */
const LARGE_FONT_SCALE = 1.25;
const MAX_NUMBER_FONT_SCALE = 2;

export default function EmergencyNumbers(): ReactElement {
  const {t} = useTranslation();
  const {country, number, countryName, hasForeignNumber} = useCallerCountry();
  const {useFontScale} = useDevice();
  const isLargeText = useFontScale() >= LARGE_FONT_SCALE;
  const callNow = t('emergency.numbers.callNow');

  return (
    <>
      {country === 'unlisted' && (
        <Callout
          icon="public"
          title={t('emergency.banner.indiaOnly')}
          message={t('emergency.country.unlistedMessage')}
        />
      )}
      <CallButton number={number} style={styles.main}>
        <View style={styles.text}>
          <Text
            variant="display"
            color="white"
            maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
            style={!isLargeText && styles.mainNumber}>
            {number}
          </Text>
          <Text variant="heading" color="white">
            {country === 'IN' ? callNow : `${callNow} · ${countryName}`}
          </Text>
        </View>
        {!isLargeText && <Icon name="call" size={52} color="white" />}
      </CallButton>
      {country !== 'IN' && (
        <>
          <CountryRow />
          <View style={styles.note}>
            <Text variant="heading" headingLevel={2}>
              {t('emergency.country.inIndia')}
            </Text>
            <Text variant="small" color="muted">
              {t('emergency.country.inIndiaMessage')}
            </Text>
          </View>
        </>
      )}
      <Row wrap align="stretch">
        {hasForeignNumber && (
          <NumberTile
            number={INDIA_NUMBERS.emergency}
            title={t('emergency.screen.title')}
          />
        )}
        <NumberTile
          number={INDIA_NUMBERS.ambulance}
          title={t('emergency.numbers.ambulance')}
          detail={t('emergency.numbers.free')}
        />
        <NumberTile
          number={INDIA_NUMBERS.mentalHealth}
          title={t('emergency.numbers.mentalHealth')}
          detail={t('emergency.numbers.mentalHealthLine')}
        />
      </Row>
      <CallButton
        number={INDIA_NUMBERS.alternateAmbulance}
        style={styles.alternate}>
        <Text variant="heading" color="red">
          {INDIA_NUMBERS.alternateAmbulance}
        </Text>
        <Text variant="small" style={styles.text}>
          {t('emergency.numbers.alternateAmbulance')}
        </Text>
        <Icon name="call" size={20} color="red" />
      </CallButton>
    </>
  );
}

const styles = StyleSheet.create({
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.red,
    ...effects.raised,
  },
  mainNumber: {fontSize: 60, marginBottom: -spacing.sm},
  text: {flex: 1},
  note: {paddingHorizontal: spacing.xs},
  alternate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.redTint,
  },
});
