import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, spacing} from '../theme';

export default function LoadingState(): ReactElement {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.forest}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {padding: spacing.xxl},
});
