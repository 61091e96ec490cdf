import type {FieldErrorTable, ProblemTable} from './definition';

export const MEDICATION_PROBLEMS = {
  too_many_medications: {
    status: 409,
    en: 'The list holds 40 medicines for one person. Stop one that is no longer taken.',
    hi: 'एक व्यक्ति की सूची में 40 दवाएँ रह सकती हैं। जो अब नहीं ली जाती, उसे बंद करें।',
    te: 'ఒకరి జాబితాలో 40 మందుల వరకే ఉంటాయి. ఇప్పుడు వాడనిదాన్ని ఆపండి.',
  },
} satisfies ProblemTable;

export const MEDICATION_FIELD_ERRORS = {
  invalid_dose_time: {
    en: 'Choose a time between 00:00 and 23:59.',
    hi: '00:00 से 23:59 के बीच का समय चुनें।',
    te: '00:00 నుంచి 23:59 మధ్య సమయం ఎంచుకోండి.',
  },
  dose_time_required: {
    en: 'Add at least one time.',
    hi: 'कम से कम एक समय जोड़ें।',
    te: 'కనీసం ఒక సమయం చేర్చండి.',
  },
  repeated_dose_time: {
    en: 'That time is already chosen.',
    hi: 'यह समय पहले से चुना हुआ है।',
    te: 'ఆ సమయాన్ని ఇప్పటికే ఎంచుకున్నారు.',
  },
  too_many_dose_times: {
    en: 'A medicine can have up to 12 times a day.',
    hi: 'एक दवा के लिए दिन में 12 समय तक रख सकते हैं।',
    te: 'ఒక మందుకు రోజుకు 12 సమయాల వరకే పెట్టవచ్చు.',
  },
  course_ends_before_start: {
    en: 'The last day cannot be before the first day.',
    hi: 'आखिरी दिन पहले दिन से पहले नहीं हो सकता।',
    te: 'చివరి రోజు మొదటి రోజు కంటే ముందు ఉండకూడదు.',
  },
  duplicate_medication: {
    en: 'This medicine is already on the list at one of these times.',
    hi: 'यह दवा इनमें से एक समय पर पहले से सूची में है।',
    te: 'ఈ మందు వీటిలో ఒక సమయానికి ఇప్పటికే జాబితాలో ఉంది.',
  },
  future_dose_log: {
    en: 'It is too early to mark this dose.',
    hi: 'यह खुराक इतनी पहले दर्ज नहीं हो सकती।',
    te: 'ఈ డోసును ఇంత ముందుగా నమోదు చేయలేరు.',
  },
  unscheduled_dose: {
    en: 'This medicine has no dose at that time.',
    hi: 'उस समय इस दवा की कोई खुराक नहीं है।',
    te: 'ఆ సమయానికి ఈ మందు డోసు లేదు.',
  },
} satisfies FieldErrorTable;
