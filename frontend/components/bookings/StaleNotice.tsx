import type {LocalizedText} from '@kushalam/domain/language';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLanguage} from '../../hooks/useLanguage';
import Callout from '../Callout';

/** Replaces a form whose action the booking no longer allows. */
export default function StaleNotice({
  status,
}: {
  status: LocalizedText;
}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const title = t('bookings.stale.title');
  useAnnouncement(title);
  return (
    <Callout
      icon="sync"
      title={title}
      message={t('bookings.stale.message', {status: status[language]})}
    />
  );
}
