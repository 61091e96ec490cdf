// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import type {Language} from '@kushalam/domain/language';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import type {Device} from '../device/Device';
import {en} from './en';
import {hi} from './hi';
import {te} from './te';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const LANGUAGE_KEY = 'language';

/** Each language's name in its own script. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  te: 'తెలుగు',
};

// Not the domain's list, whose module loads Zod: the emergency banner needs this one first.
const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  resources: {
    en: {translation: en},
    hi: {translation: hi},
    te: {translation: te},
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native draws text as text, so there is no markup to escape.
  interpolation: {escapeValue: false},
});

function toLanguage(tag: string | undefined): Language {
  return LANGUAGES.find(language => language === tag) ?? 'en';
}

export function getLanguage(): Language {
  return toLanguage(i18n.language);
}

export async function saveLanguage(
  {keyValueStore}: Pick<Device, 'keyValueStore'>,
  language: Language,
): Promise<void> {
  await i18n.changeLanguage(language);
  await keyValueStore.setItem(LANGUAGE_KEY, language);
}

/** Switches to the saved language, or else to the phone's if the app has it. */
export async function restoreLanguage(device: Device): Promise<void> {
  const preferred =
    (await device.keyValueStore.getItem(LANGUAGE_KEY)) ??
    device.getLanguageTags()[0]?.split('-')[0];
  await i18n.changeLanguage(toLanguage(preferred));
}
