import type {labs as english} from '../en/labs';

export const labs: typeof english = {
  title: 'ల్యాబ్ పరీక్షలు',
  subtitle: 'శాంపిల్ ఇంటి వద్దే తీసుకుంటారు',
  choose: 'పరీక్షలు ఎంచుకోండి',
  search: 'వెతకండి: షుగర్, థైరాయిడ్',
  fasting: '{{hours}} గంటలు పరగడుపు',
  noFasting: 'పరగడుపు అక్కర్లేదు',
  afterMeal: 'భోజనం తర్వాత',
  turnaround: '{{hours}} గంటల్లో రిపోర్ట్',
  remove: '{{name}} తీసేయండి',
  selected_one: '{{count}} పరీక్ష',
  selected_other: '{{count}} పరీక్షలు',
  blocked: {
    included: '{{name}}‌లో ఇది ఉంది',
    separateVisit: 'విడిగా బుక్ చేయండి: పరగడుపు, భోజనం తర్వాతి పరీక్షలకు రెండు విజిట్‌లు కావాలి',
    limit: 'ఒక విజిట్‌లో {{limit}} పరీక్షల వరకే వీలవుతుంది',
  },
  noMatchTitle: 'అలాంటి పరీక్ష దొరకలేదు',
  noMatchMessage: 'చీటీలో ఉన్న పేరు లేదా షుగర్, కిడ్నీ వంటి పదంతో వెతకండి.',
  showAll: 'అన్ని పరీక్షలు చూడండి',
  checkoutTitle: 'ఇంటి వద్ద శాంపిల్',
  unavailable: 'వీటిలో ఒక పరీక్ష ఇప్పుడు అందుబాటులో లేదు',
  duplicate: {
    title: 'ఇప్పటికే బుక్ అయింది: {{tests}}',
    message: '{{time}}, {{name}} బుక్ చేశారు. మీ నుంచి మళ్లీ డబ్బు తీసుకోలేదు.',
    open: 'ఆ బుకింగ్ చూడండి',
    continue: 'అయినా బుక్ చేయండి',
  },
  collect: {
    identity: 'పేరు, పుట్టిన తేదీ సరిచూశాను',
    sampleNumber: 'శాంపిల్ నంబర్',
    hint: 'ట్యూబ్ లేబుల్‌పై ఉన్నట్టుగా.',
    confirm: 'శాంపిల్ తీసుకున్నాం',
  },
  reject: {
    note: 'కుటుంబానికి నోట్ (తప్పనిసరి కాదు)',
    hint: 'కుటుంబం ఉచితంగా కొత్త శాంపిల్ లేదా రీఫండ్ ఎంచుకుంటుంది.',
    reasons: {
      wrong_identity: 'లేబుల్ సరిపోలలేదు',
      haemolysed: 'హీమోలైజ్ అయింది',
      late_transport: 'ల్యాబ్‌కు ఆలస్యంగా చేరింది',
      wrong_container: 'తప్పు ట్యూబ్ లేదా డబ్బా',
      insufficient: 'శాంపిల్ తక్కువైంది',
    },
  },
};
