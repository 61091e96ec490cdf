import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../device/DeviceContext';
import {colors, spacing} from '../theme';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

// The header does not scroll, so its text grows less than the content's.
const MAX_FONT_SCALE = 1.3;
/** A longer title is set smaller, to keep the header short. */
const MAX_SHORT_TITLE_LENGTH = 20;
/** With less room at the default text size, the actions move below the title. */
const MIN_TITLE_WIDTH = 120;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  backIcon?: 'arrow-back' | 'close';
}

export default function ScreenHeader({
  title,
  subtitle,
  actions,
  backIcon = 'arrow-back',
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {key} = useRoute();
  const isPushed = useNavigationState(
    state => state.type === 'stack' && state.routes[0]?.key !== key,
  );
  const {useFontScale} = useDevice();
  const fontScale = Math.min(useFontScale(), MAX_FONT_SCALE);
  const isTitleSmaller = title.length > MAX_SHORT_TITLE_LENGTH / fontScale;
  return (
    <Row wrap style={styles.header}>
      {isPushed && (
        <IconButton
          icon={backIcon}
          label={t(backIcon === 'close' ? 'common.close' : 'common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={[styles.titles, {flexBasis: MIN_TITLE_WIDTH * fontScale}]}>
        <Text
          variant={isTitleSmaller ? 'heading' : 'title'}
          color="white"
          headingLevel={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="small"
            color="sage"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? (
        <Row gap={0} style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 76,
    alignContent: 'center',
    rowGap: 0,
    paddingVertical: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    backgroundColor: colors.ink,
  },
  titles: {flexGrow: 1},
  // An icon button's own padding separates it from the title.
  actions: {marginLeft: -spacing.md},
});
