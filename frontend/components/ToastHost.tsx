import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {useStore} from 'zustand';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {colors, effects, radii, spacing, TOUCH_TARGET} from '../theme';
import {footerHeightStore, hideToast} from '../utils/toast';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

/** Clears controls that are not in a footer, such as the chat's composer. */
const MIN_FOOTER_HEIGHT = 76;

interface ToastCardProps {
  title: string;
  message?: string;
  isCritical?: boolean;
  onPress: () => void;
}

function ToastCard({
  title,
  message,
  isCritical,
  onPress,
}: ToastCardProps): ReactElement {
  const {t} = useTranslation();
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <View style={[styles.toast, isCritical && styles.critical]}>
      <View role="status" style={styles.status}>
        <Touchable onPress={onPress} style={styles.text}>
          <Text variant="bodyStrong" color="white">
            {title}
          </Text>
          {message ? (
            <Text variant="small" color="mint" numberOfLines={3}>
              {message}
            </Text>
          ) : null}
        </Touchable>
      </View>
      <IconButton
        icon="close"
        variant="onDark"
        label={t('common.hide')}
        onPress={hideToast}
      />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library draws an empty `success` toast off screen until the first toast is shown.
  success: () => null,
  info: ({isVisible, text1 = '', text2, onPress}) =>
    isVisible && <ToastCard title={text1} message={text2} onPress={onPress} />,
  error: ({isVisible, text1 = '', text2, onPress}) =>
    isVisible && (
      <ToastCard isCritical title={text1} message={text2} onPress={onPress} />
    ),
};

export default function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const footerHeight = Math.max(useStore(footerHeightStore), MIN_FOOTER_HEIGHT);
  // The library fixes its offset when a toast is shown, and the screen may change after that.
  return (
    <View style={[styles.host, {bottom: insets.bottom + footerHeight}]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={spacing.sm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  critical: {backgroundColor: colors.red},
  status: {flex: 1},
  text: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  toast: {
    ...effects.raised,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.forest,
  },
});
