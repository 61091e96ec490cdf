import {useIsFocused} from '@react-navigation/native';
import {
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FormDraftsContext, type FormDrafts} from '../hooks/useFormDraft';
import {colors, radii, spacing} from '../theme';
import EmergencyBanner from './emergency/EmergencyBanner';
import IconButton from './IconButton';
import Row from './Row';
import {BannerOffsetContext} from './ScreenFrame';
import ScrollBody from './ScrollBody';
import Text from './Text';

interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
}

function VisibleSheet({
  title,
  onClose,
  footer,
  children,
}: SheetProps): ReactElement | null {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const bannerOffset = useContext(BannerOffsetContext);
  const [isBannerRaised, setIsBannerRaised] = useState(false);
  const [formDrafts] = useState<FormDrafts>(() => new Map());
  // A modal would also cover a screen opened from it, such as the emergency screen.
  const isFocused = useIsFocused();
  if (!isFocused) {
    return null;
  }

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      // iOS refuses to present or dismiss a modal during another's transition, as when one sheet replaces another.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        testID="sheet-scrim"
        behavior="padding"
        style={[
          styles.scrim,
          isBannerRaised && styles.opaqueScrim,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}>
        <View
          testID="sheet-banner-offset"
          onLayout={({nativeEvent: {layout}}) =>
            setIsBannerRaised(
              Math.ceil(layout.height) < Math.floor(bannerOffset),
            )
          }
          style={[styles.bannerOffset, {height: bannerOffset}]}
        />
        <EmergencyBanner variant="strip" />
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={styles.backdrop}
        />
        <View style={[styles.sheet, {paddingBottom: insets.bottom}]}>
          <Row justify="space-between" style={styles.header}>
            <Text variant="title" headingLevel={1} maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
            <IconButton
              icon="close"
              variant="mist"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          <ScrollBody style={styles.body}>
            <FormDraftsContext value={formDrafts}>{children}</FormDraftsContext>
          </ScrollBody>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A modal bottom sheet. A modal blocks the screen's emergency banner, so it draws its own. */
export default function Sheet(props: SheetProps): ReactElement | null {
  return props.isVisible ? <VisibleSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  // Hides the screen's header, which a raised banner would cover only in part.
  opaqueScrim: {backgroundColor: colors.ink},
  // Collapses before the sheet has to scroll.
  bannerOffset: {flexShrink: 1000},
  backdrop: {flexGrow: 1, minHeight: spacing.md},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.white,
  },
  header: {paddingHorizontal: spacing.lg, paddingTop: spacing.lg},
  body: {paddingTop: spacing.sm},
  footer: {gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs},
});
