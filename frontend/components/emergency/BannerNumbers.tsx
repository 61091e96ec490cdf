import {
  COUNTRIES,
  type CountryCode,
} from '@kushalam/domain/emergency/emergencyNumbers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCallerCountry} from '../../hooks/emergency/useCallerCountry';
import {useLanguage} from '../../hooks/useLanguage';
import {colors, radii, spacing, TOUCH_TARGET} from '../../theme';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import CallButton from './CallButton';
import CallPill from './CallPill';

/** The banner's call buttons. Outside India each names its country, and the local one leads. */
export default function BannerNumbers({
  isFull,
}: {
  isFull: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {country, number} = useCallerCountry();

  if (country === 'IN') {
    const label = t('emergency.banner.callLabel', {number});
    return isFull ? (
      <CallPill number={number} text={number} label={label} />
    ) : (
      <CallButton number={number} label={label} style={styles.link}>
        <Text variant="bodyStrong" color="red">
          {t('emergency.banner.call', {number})}
        </Text>
        <Icon name="call" size={20} color="red" />
      </CallButton>
    );
  }

  const codes: CountryCode[] =
    country === 'unlisted' ? ['IN'] : [country, 'IN'];
  return (
    <Row gap={spacing.xs} align="stretch" style={styles.countries}>
      {codes.map((code, index) => {
        const {name, number: countryNumber} = COUNTRIES[code];
        const color = index === 0 ? 'white' : 'red';
        return (
          <CallButton
            key={code}
            number={countryNumber}
            label={t('emergency.banner.callInCountryLabel', {
              number: countryNumber,
              country: name[language],
            })}
            style={[styles.country, index === 0 && styles.leadingCountry]}>
            <Text variant="tabLabel" color={color} align="center">
              {name[language]}
            </Text>
            <Text variant="heading" color={color}>
              {countryNumber}
            </Text>
          </CallButton>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
  },
  countries: {maxWidth: '100%', paddingVertical: spacing.xs},
  country: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET + spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.white,
  },
  leadingCountry: {flexShrink: 1, backgroundColor: colors.red},
});
