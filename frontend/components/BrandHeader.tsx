import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, spacing} from '../theme';
import BrandMark from './BrandMark';
import Row from './Row';
import Text from './Text';

export default function BrandHeader(): ReactElement {
  const {t} = useTranslation();
  return (
    <Row gap={spacing.sm} style={styles.header}>
      <BrandMark size={40} />
      <Text
        variant="headline"
        color="white"
        headingLevel={1}
        maxFontSizeMultiplier={1.3}>
        {t('common.appName')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 76,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.ink,
  },
});
