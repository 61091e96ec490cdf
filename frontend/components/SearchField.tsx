import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii, spacing, TOUCH_TARGET} from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import TextInput from './TextInput';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export default function SearchField({
  label,
  value,
  onChange,
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.container}>
      <TextInput
        role="searchbox"
        label={label}
        isLabelHidden
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={80}
        style={[styles.input, value !== '' && styles.clearable]}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" color="muted" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            variant="plain"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {justifyContent: 'center'},
  input: {paddingLeft: TOUCH_TARGET - spacing.xs, borderRadius: radii.pill},
  clearable: {paddingRight: TOUCH_TARGET},
  searchIcon: {position: 'absolute', left: 14, pointerEvents: 'none'},
  clearButton: {position: 'absolute', right: spacing.xs},
});
