import type {FieldErrorTable, ProblemTable} from './definition';

export const CHAT_PROBLEMS = {
  call_ended: {
    status: 409,
    en: 'This call has ended. The booking shows what happens next.',
    hi: 'यह कॉल खत्म हो गई है। आगे क्या होगा, यह बुकिंग में देखें।',
    te: 'ఈ కాల్ ముగిసింది. తర్వాత ఏం జరుగుతుందో బుకింగ్‌లో చూడండి.',
  },
  call_joined_elsewhere: {
    status: 409,
    en: 'You joined this call from another phone.',
    hi: 'आप इस कॉल में दूसरे फ़ोन से जुड़ गए हैं।',
    te: 'మీరు ఈ కాల్‌లో వేరే ఫోన్ నుంచి చేరారు.',
  },
} satisfies ProblemTable;

export const CHAT_FIELD_ERRORS = {
  message_too_long: {
    en: 'A message can have up to 2,000 characters. Send it in parts.',
    hi: 'एक मैसेज में 2,000 अक्षर तक हो सकते हैं। इसे हिस्सों में भेजें।',
    te: 'ఒక మెసేజ్‌లో 2,000 అక్షరాల వరకే ఉండవచ్చు. భాగాలుగా పంపండి.',
  },
} satisfies FieldErrorTable;
