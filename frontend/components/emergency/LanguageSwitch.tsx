import type {Language} from '@kushalam/domain/language';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LANGUAGE_OPTIONS} from '../../locales';
import {colors, spacing, TOUCH_TARGET} from '../../theme';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';

interface LanguageSwitchProps {
  value: Language;
  onChange: (language: Language) => void;
}

/** A segmented control, so that any of the card's languages is one tap away. */
export default function LanguageSwitch({
  value: selectedValue,
  onChange,
}: LanguageSwitchProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Row
      role="radiogroup"
      aria-label={t('emergency.card.languageLabel')}
      wrap
      gap={0}
      align="stretch"
      style={styles.track}>
      {LANGUAGE_OPTIONS.map(({value, label}) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <Text variant="smallStrong" color={isSelected ? 'white' : 'ink'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.white,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: TOUCH_TARGET / 2,
  },
  selected: {backgroundColor: colors.forest},
});
