import type {Tracking} from '@kushalam/domain/contract/bookings';
import {joinDetails} from '@kushalam/domain/text';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../useLanguage';

/** A hyphen and a word joiner. */
const UNBREAKABLE_HYPHEN = '-\u2060';

/** The header of a booking's or a job's detail screen. */
export function useTrackingHeader(tracking: Tracking | undefined): {
  title: string;
  subtitle?: string;
} {
  const {t} = useTranslation();
  const language = useLanguage();
  if (!tracking) {
    return {title: t('bookings.detail.title')};
  }
  const {title, patientName, reference} = tracking;
  return {
    title: title[language],
    subtitle: joinDetails([
      patientName,
      t('bookings.detail.reference', {
        reference: reference.replace('-', UNBREAKABLE_HYPHEN),
      }),
    ]),
  };
}
