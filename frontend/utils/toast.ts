import Toast from 'react-native-toast-message';
import {createStore} from 'zustand';

/** The height of the focused screen's footer and tab bar, which a toast stays above. */
export const footerHeightStore = createStore(() => 0);

interface ToastOptions {
  title: string;
  message?: string;
  onPress?: () => void;
  isCritical?: boolean;
  /** True while the screen says the same thing. Such a toast is skipped, or hidden after navigating. */
  isRedundant?: () => boolean;
}

let isLatestToastRedundant: ToastOptions['isRedundant'];

export function showToast({
  title,
  message,
  onPress,
  isCritical,
  isRedundant,
}: ToastOptions): void {
  if (isRedundant?.()) {
    return;
  }
  isLatestToastRedundant = isRedundant;
  Toast.show({
    type: isCritical ? 'error' : 'info',
    text1: title,
    text2: message,
    visibilityTime: message ? 6000 : 3000,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}

export function hideRedundantToast(): void {
  if (isLatestToastRedundant?.()) {
    Toast.hide();
  }
}

export function hideToast(): void {
  Toast.hide();
}
