import type {Language} from '@kushalam/domain/language';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../device/DeviceContext';
import {saveLanguage} from '../locales';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useChangeLanguage(): (language: Language) => void {
  const device = useDevice();
  return language => void saveLanguage(device, language);
}
