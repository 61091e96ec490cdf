import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useChangeLanguage, useLanguage} from '../hooks/useLanguage';
import {LANGUAGE_OPTIONS} from '../locales';
import ChoiceGroup from './ChoiceGroup';

/** Changes the interface language. */
export default function LanguagePicker({
  layout,
}: {
  layout: 'list' | 'wrap';
}): ReactElement {
  const {t} = useTranslation();
  return (
    <ChoiceGroup
      layout={layout}
      label={t('common.fields.language')}
      options={LANGUAGE_OPTIONS}
      value={useLanguage()}
      onChange={useChangeLanguage()}
    />
  );
}
