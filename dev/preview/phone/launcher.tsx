import type {Launcher} from '@kushalam/frontend/device/Device';
import type {ReactNode} from 'react';
import type {PhoneSettings} from '../shared/settings';
import {showSystemSheet} from './views/SystemSheet';

function openSheet(title: string, content: ReactNode): Promise<boolean> {
  void showSystemSheet(title, () => content);
  return Promise.resolve(true);
}

/** Shows what a phone would open. It places no call, sends no SMS and follows no link. */
export function createLauncher({hasDialler}: PhoneSettings): Launcher {
  return {
    openDialler: async phoneNumber =>
      hasDialler.get() &&
      openSheet(
        'Dialler',
        <>
          <p className="dialled-number" data-testid="dialled-number">
            {phoneNumber}
          </p>
          <p>The preview places no call.</p>
        </>,
      ),
    openSmsComposer: (phoneNumber, text) =>
      openSheet(
        'New SMS',
        <>
          <p>To {phoneNumber}</p>
          <blockquote>{text}</blockquote>
        </>,
      ),
    openUrl: url => openSheet('Open link', <blockquote>{url}</blockquote>),
    openSettings: () =>
      openSheet(
        'System settings',
        <p>Permissions are in the site settings of this browser.</p>,
      ),
  };
}
