import type {Gender} from '@kushalam/domain/contract/fields';
import type {Language} from '@kushalam/domain/language';
import type {ResultFlag} from '@kushalam/domain/results/judge';

interface SummaryTexts {
  title: string;
  columns: Record<
    'test' | 'result' | 'flag' | 'range' | 'date' | 'previous',
    string
  >;
  flags: Record<ResultFlag, string>;
  critical: string;
  genders: Record<Gender, string>;
  noResults: string;
  addedByFamily: string;
  disclaimer: string;
  formatAge(age: number): string;
  formatLabs(labNames: string): string;
  formatOmitted(resultCount: number, outsideRangeCount: number): string;
}

export const SUMMARY_TEXTS: Record<Language, SummaryTexts> = {
  en: {
    title: 'Recent lab results',
    columns: {
      test: 'Test',
      result: 'Result',
      flag: 'Level',
      range: "Lab's range",
      date: 'Date',
      previous: 'Previous',
    },
    flags: {
      high: 'High',
      low: 'Low',
      in_range: 'In range',
      differs: 'Differs',
      not_judged: '–',
    },
    critical: 'Critical',
    genders: {female: 'Female', male: 'Male', other: 'Other'},
    noResults: 'There are no results in Records yet.',
    addedByFamily: 'Added by family.',
    disclaimer:
      'Dates are day/month/year. Each result is compared only with the range that its own lab printed; a dash means that it could not be compared. This is not a diagnosis.',
    formatAge: age => `Age ${age}`,
    formatLabs: labNames => `Reported by ${labNames}.`,
    formatOmitted: (resultCount, outsideRangeCount) =>
      `Other recent results in the app, not on this page: ${resultCount} (outside range: ${outsideRangeCount}).`,
  },
  hi: {
    title: 'हाल के लैब नतीजे',
    columns: {
      test: 'जाँच',
      result: 'नतीजा',
      flag: 'स्तर',
      range: 'लैब की रेंज',
      date: 'तारीख',
      previous: 'पिछला',
    },
    flags: {
      high: 'ज़्यादा',
      low: 'कम',
      in_range: 'रेंज में',
      differs: 'अलग',
      not_judged: '–',
    },
    critical: 'गंभीर',
    genders: {female: 'महिला', male: 'पुरुष', other: 'अन्य'},
    noResults: 'रिकॉर्ड में अभी कोई नतीजा नहीं है।',
    addedByFamily: 'परिवार ने जोड़ा।',
    disclaimer:
      'तारीखें दिन/महीना/साल में हैं। हर नतीजे की तुलना सिर्फ़ उसी लैब की छापी हुई रेंज से की गई है; डैश का मतलब है कि तुलना नहीं हो सकी। यह बीमारी की पहचान नहीं है।',
    formatAge: age => `उम्र ${age}`,
    formatLabs: labNames => `लैब: ${labNames}।`,
    formatOmitted: (resultCount, outsideRangeCount) =>
      `हाल के बाकी नतीजे, जो ऐप में हैं पर इस पन्ने पर नहीं: ${resultCount} (रेंज से बाहर: ${outsideRangeCount})।`,
  },
  te: {
    title: 'ఇటీవలి ల్యాబ్ ఫలితాలు',
    columns: {
      test: 'పరీక్ష',
      result: 'ఫలితం',
      flag: 'స్థాయి',
      range: 'ల్యాబ్ రేంజ్',
      date: 'తేదీ',
      previous: 'గతంలో',
    },
    flags: {
      high: 'ఎక్కువ',
      low: 'తక్కువ',
      in_range: 'రేంజ్‌లో',
      differs: 'వేరుగా',
      not_judged: '–',
    },
    critical: 'తీవ్రం',
    genders: {female: 'స్త్రీ', male: 'పురుషుడు', other: 'ఇతర'},
    noResults: 'రికార్డుల్లో ఇంకా ఫలితాలు లేవు.',
    addedByFamily: 'కుటుంబం చేర్చినది.',
    disclaimer:
      'తేదీలు రోజు/నెల/సంవత్సరం క్రమంలో ఉన్నాయి. ప్రతి ఫలితాన్ని ఆ ల్యాబ్ ముద్రించిన రేంజ్‌తో మాత్రమే పోల్చాం; గీత ఉంటే పోల్చలేకపోయామని అర్థం. ఇది వ్యాధి నిర్ధారణ కాదు.',
    formatAge: age => `వయసు ${age}`,
    formatLabs: labNames => `ల్యాబ్: ${labNames}.`,
    formatOmitted: (resultCount, outsideRangeCount) =>
      `యాప్‌లో ఉండి ఈ పేజీలో లేని మిగతా ఇటీవలి ఫలితాలు: ${resultCount} (రేంజ్ బయట ఉన్నవి: ${outsideRangeCount}).`,
  },
};
