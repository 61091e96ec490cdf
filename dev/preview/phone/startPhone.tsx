import {saveSession, type Session} from '@kushalam/frontend/api/session';
import App from '@kushalam/frontend/App';
import {saveLanguage} from '@kushalam/frontend/locales';
import {navigationRef} from '@kushalam/frontend/navigation/navigationRef';
import {registerRootComponent} from 'expo';
import {devApi} from '../shared/devApi';
import {FRESH_INSTALL, launchOptions} from '../shared/launchOptions';
import {createPhoneStorage} from '../shared/phoneStorage';
import {createBrowserDevice} from './createBrowserDevice';
import './phone.css';

/** Erases the phone, then stores what the app's own sign-in would store. */
async function installApp(phoneId: string, signInAs: string): Promise<void> {
  const storage = createPhoneStorage(phoneId);
  await storage.eraseAll();
  let {language} = launchOptions;
  if (signInAs !== FRESH_INSTALL) {
    const {data: session} = await devApi.post<Session>('/sessions', {
      phone: signInAs,
      language,
    });
    await saveSession(storage, session);
    language = session.user.language;
  }
  if (language) {
    await saveLanguage(storage, language);
  }
}

export async function startPhone(phoneId: string): Promise<void> {
  const {api, as: signInAs, fontScale} = launchOptions;
  if (signInAs) {
    await installApp(phoneId, signInAs);
    // A reload restarts the app. It must not erase the phone again.
    const url = new URL(window.location.href);
    url.searchParams.delete('as');
    window.history.replaceState(null, '', url);
  }

  document.body.classList.add('phone-window');
  document.body.style.setProperty('--font-scale', String(fontScale));
  // Lets a test list and open every registered route.
  Object.assign(window, {navigationRef});
  const device = createBrowserDevice(phoneId);
  registerRootComponent(() => <App device={device} apiUrl={api} />);
}
