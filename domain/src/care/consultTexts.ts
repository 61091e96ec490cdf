import type {ConsultMode} from '../contract/consults';
import type {Frequency} from '../contract/prescriptions';
import type {ConsultantKind, Specialty} from '../contract/providers';
import type {LocalizedText} from '../language';

export const SPECIALTY_NAMES: Record<Specialty, LocalizedText> = {
  general_medicine: {
    en: 'General physician',
    hi: 'जनरल डॉक्टर',
    te: 'జనరల్ డాక్టర్',
  },
  paediatrics: {en: 'Child specialist', hi: 'बच्चों के डॉक्टर', te: 'పిల్లల డాక్టర్'},
  gynaecology: {en: 'Gynaecologist', hi: 'स्त्री रोग डॉक्टर', te: 'స్త్రీల డాక్టర్'},
  cardiology: {en: 'Heart specialist', hi: 'दिल के डॉक्टर', te: 'గుండె డాక్టర్'},
  diabetology: {en: 'Diabetes specialist', hi: 'शुगर के डॉक्टर', te: 'షుగర్ డాక్టర్'},
  dermatology: {en: 'Skin specialist', hi: 'त्वचा के डॉक्टर', te: 'చర్మ డాక్టర్'},
  orthopaedics: {en: 'Bone specialist', hi: 'हड्डी के डॉक्टर', te: 'ఎముకల డాక్టర్'},
  psychiatry: {en: 'Psychiatrist', hi: 'मनोचिकित्सक', te: 'మానసిక వైద్యులు'},
  nutrition: {en: 'Nutritionist', hi: 'डाइटीशियन', te: 'డైటీషియన్'},
};

/** The priced item of a Consult Now. */
export const CONSULT_NOW_NAMES: Record<ConsultantKind, LocalizedText> = {
  doctor: {en: 'Consult now', hi: 'अभी परामर्श', te: 'ఇప్పుడే కన్సల్టేషన్'},
  nutritionist: {
    en: 'Consult a nutritionist now',
    hi: 'डाइटीशियन से अभी परामर्श',
    te: 'ఇప్పుడే డైటీషియన్',
  },
};

export const CONSULT_MODE_NAMES: Record<ConsultMode, LocalizedText> = {
  video: {en: 'Video', hi: 'वीडियो', te: 'వీడియో'},
  audio: {en: 'Audio', hi: 'ऑडियो', te: 'ఆడియో'},
  chat: {en: 'Chat', hi: 'चैट', te: 'చాట్'},
};

export const FREQUENCY_NAMES: Record<Frequency, LocalizedText> = {
  morning: {en: 'Every morning', hi: 'रोज़ सुबह', te: 'రోజూ ఉదయం'},
  night: {en: 'Every night', hi: 'रोज़ रात', te: 'రోజూ రాత్రి'},
  twice_daily: {en: 'Twice a day', hi: 'दिन में 2 बार', te: 'రోజుకు 2 సార్లు'},
  three_times_daily: {
    en: '3 times a day',
    hi: 'दिन में 3 बार',
    te: 'రోజుకు 3 సార్లు',
  },
  four_times_daily: {
    en: '4 times a day',
    hi: 'दिन में 4 बार',
    te: 'రోజుకు 4 సార్లు',
  },
  weekly: {en: 'Once a week', hi: 'हफ़्ते में एक बार', te: 'వారానికి ఒకసారి'},
  as_needed: {en: 'When needed', hi: 'ज़रूरत होने पर', te: 'అవసరమైనప్పుడు'},
};

export const PRESCRIBING_DECLARATION: LocalizedText = {
  en: 'I prescribe no Schedule X or narcotic drug here. If this was a first consult without video, I prescribe only over-the-counter medicines.',
  hi: 'इस पर्चे में कोई शेड्यूल X या नशीली दवा नहीं है। अगर यह बिना वीडियो का पहला परामर्श था, तो इसमें सिर्फ़ बिना पर्चे मिलने वाली दवाएँ हैं।',
  te: 'ఈ చీటీలో షెడ్యూల్ X లేదా మత్తు మందులు లేవు. ఇది వీడియో లేని మొదటి కన్సల్టేషన్ అయితే, చీటీ లేకుండా దొరికే మందులే రాశాను.',
};
