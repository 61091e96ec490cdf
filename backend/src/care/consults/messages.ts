import type {LocalizedText} from '@kushalam/domain/language';
import type {NoticeTemplate} from '../../people/notices/templates';

export const ADULT_PRESENT: LocalizedText = {
  en: 'An adult must be with the child during the call.',
  hi: 'कॉल के समय बच्चे के साथ कोई बड़ा ज़रूर रहे।',
  te: 'కాల్ సమయంలో పిల్లలతో పెద్దవారు ఒకరు తప్పక ఉండాలి.',
};

export const PATIENT_WAITING_TITLE: LocalizedText = {
  en: 'A patient is waiting',
  hi: 'एक मरीज़ इंतज़ार कर रहे हैं',
  te: 'ఒక పేషెంట్ వేచి ఉన్నారు',
};

/** `subject` is the patient's name, or the booking's reference for the provider. */
export const callOpenNotice: NoticeTemplate<'subject' | 'time'> = {
  name: 'call_open',
  en: ({subject, time}) => ({
    title: `The call for ${subject} is open`,
    body: `The consult starts at ${time}. Join in the Kushalam app.`,
  }),
  hi: ({subject, time}) => ({
    title: `${subject} की कॉल खुल गई है`,
    body: `परामर्श ${time} बजे शुरू होगा। कुशलम ऐप में जुड़ें।`,
  }),
  te: ({subject, time}) => ({
    title: `${subject} కాల్ తెరుచుకుంది`,
    body: `కన్సల్టేషన్ ${time}కు మొదలవుతుంది. కుశలం యాప్‌లో చేరండి.`,
  }),
};
