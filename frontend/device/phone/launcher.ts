import {Linking, Platform} from 'react-native';
import type {Launcher} from '../Device';

function didSucceed(operation: Promise<unknown>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}

// Linking.canOpenURL is not consulted: on Android 11+ it is false for `tel:` although dialling works.
function openUrl(url: string): Promise<boolean> {
  return didSucceed(Linking.openURL(url));
}

function removeFormatting(phoneNumber: string): string {
  return phoneNumber.replace(/[^\d+]/g, '');
}

export const launcher: Launcher = {
  openUrl,
  openDialler: phoneNumber => openUrl(`tel:${removeFormatting(phoneNumber)}`),
  openSmsComposer: (phoneNumber, text) => {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return openUrl(
      `sms:${removeFormatting(phoneNumber)}${separator}body=${encodeURIComponent(text)}`,
    );
  },
  openSettings: () => didSucceed(Linking.openSettings()),
};
