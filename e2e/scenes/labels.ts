import type {Language} from '@kushalam/domain/language';
import {createRequire} from 'node:module';
import type {en} from '../../frontend/locales/en';

export type Labels = typeof en;

// The app is a CommonJS package.
const loadModule = createRequire(import.meta.url);

export function loadLabels(language: Language): Labels {
  return loadModule(`../../frontend/locales/${language}/index.ts`)[language];
}
