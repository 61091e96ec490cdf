import Toast from 'react-native-toast-message';
import {createStore} from 'zustand';

/** The height of the focused screen's footer and tab bar, which a toast stays above. */
export const footerHeightStore = createStore(() => 0);

interface ToastOptions {
  title: string;
  message?: string;
  onPress?: () => void;
  isCritical?: boolean;
  /** For a toast about the sign-out itself. */
  outlastsSession?: boolean;
  /** True while the screen says the same thing. Such a toast is skipped, or hidden after navigating. */
  isRedundant?: () => boolean;
}

let latestToast: ToastOptions | undefined;

export function showToast(options: ToastOptions): void {
  const {title, message, onPress, isCritical, isRedundant} = options;
  if (isRedundant?.()) {
    return;
  }
  latestToast = options;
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
  if (latestToast?.isRedundant?.()) {
    Toast.hide();
  }
}

export function hideSessionToast(): void {
  if (!latestToast?.outlastsSession) {
    Toast.hide();
  }
}

export function hideToast(): void {
  Toast.hide();
}
