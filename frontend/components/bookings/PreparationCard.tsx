import type {LocalizedText} from '@kushalam/domain/language';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../hooks/useLanguage';
import Callout from '../Callout';

export default function PreparationCard({
  preparation,
}: {
  preparation: LocalizedText[];
}): ReactElement | null {
  const {t} = useTranslation();
  const language = useLanguage();
  if (preparation.length === 0) {
    return null;
  }
  return (
    <Callout
      tone="mint"
      icon="checklist"
      title={t('bookings.detail.preparation')}
      message={preparation.map(instruction => instruction[language]).join('\n')}
    />
  );
}
