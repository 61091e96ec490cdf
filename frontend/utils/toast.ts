import Toast from 'react-native-toast-message';

interface ToastOptions {
  title: string;
  message?: string;
  onPress?: () => void;
}

export function showToast({title, message, onPress}: ToastOptions): void {
  Toast.show({
    type: 'info',
    text1: title,
    text2: message,
    visibilityTime: message ? 6000 : 3000,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}

export function hideToast(): void {
  Toast.hide();
}
