import type {LocalizedText} from '@kushalam/domain/language';
import type {NoticeTemplate} from '../../people/notices/templates';

export const NEW_OFFER_TITLE: LocalizedText = {
  en: 'New job on offer',
  hi: 'नया काम आया है',
  te: 'కొత్త పని వచ్చింది',
};

export const NO_PREPARATION: LocalizedText = {
  en: 'No preparation is needed.',
  hi: 'कोई तैयारी ज़रूरी नहीं है।',
  te: 'ముందుగా ఏమీ చేయనవసరం లేదు.',
};

export const visitReminderNotice: NoticeTemplate<
  'patientName' | 'window' | 'preparation'
> = {
  name: 'visit_reminder',
  en: ({patientName, window, preparation}) => ({
    title: `Home visit for ${patientName}`,
    body: `${window}. ${preparation}`,
  }),
  hi: ({patientName, window, preparation}) => ({
    title: `${patientName} के लिए घर पर विज़िट`,
    body: `${window}। ${preparation}`,
  }),
  te: ({patientName, window, preparation}) => ({
    title: `${patientName} కోసం ఇంటికి విజిట్`,
    body: `${window}. ${preparation}`,
  }),
};
