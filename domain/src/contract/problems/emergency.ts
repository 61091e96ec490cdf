import type {FieldErrorTable, ProblemTable} from './definition';

export const EMERGENCY_PROBLEMS = {
  emergency_card_changed: {
    status: 409,
    en: 'Someone else changed this card just now. Check it, then save again.',
    hi: 'किसी और ने अभी यह कार्ड बदला है। इसे देख लें, फिर दोबारा सेव करें।',
    te: 'ఈ కార్డును ఇప్పుడే వేరొకరు మార్చారు. ఒకసారి చూసి, మళ్లీ సేవ్ చేయండి.',
  },
} satisfies ProblemTable;

export const EMERGENCY_FIELD_ERRORS = {
  invalid_dialable_number: {
    en: 'Enter a mobile number, or a landline with its STD code.',
    hi: 'मोबाइल नंबर लिखें, या STD कोड के साथ लैंडलाइन नंबर।',
    te: 'మొబైల్ నంబర్ లేదా STD కోడ్‌తో ల్యాండ్‌లైన్ నంబర్ ఇవ్వండి.',
  },
  contradictory_allergies: {
    en: '"None known" cannot go with an allergy. Remove one of them.',
    hi: '"जानकारी में कोई नहीं" के साथ एलर्जी नहीं लिख सकते। इनमें से एक हटाएँ।',
    te: '"తెలిసినవి ఏవీ లేవు"తో పాటు అలర్జీ ఉండకూడదు. ఒకదాన్ని తీసేయండి.',
  },
} satisfies FieldErrorTable;
