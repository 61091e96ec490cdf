import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {colors, effects, radii, spacing, TOUCH_TARGET} from '../theme';
import Text from './Text';
import Touchable from './Touchable';

// Clears the tab bar and a screen's footer. The top of the screen is the emergency banner's.
const BOTTOM_OFFSET = 84;

interface ToastCardProps {
  title: string;
  message?: string;
  onPress: () => void;
}

function ToastCard({title, message, onPress}: ToastCardProps): ReactElement {
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <View role="status" style={styles.container}>
      <Touchable onPress={onPress} style={styles.toast}>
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
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library draws an empty `success` toast off screen until the first toast is shown.
  success: () => null,
  info: ({isVisible, text1 = '', text2, onPress}) =>
    isVisible && <ToastCard title={text1} message={text2} onPress={onPress} />,
};

export default function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'stretch', paddingHorizontal: spacing.lg},
  toast: {
    ...effects.raised,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.forest,
  },
});
