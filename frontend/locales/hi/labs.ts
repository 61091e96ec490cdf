import type {labs as english} from '../en/labs';

export const labs: typeof english = {
  title: 'लैब जाँच',
  subtitle: 'सैंपल घर से लिया जाएगा',
  choose: 'जाँच चुनें',
  search: 'खोजें: शुगर, थायरॉइड, CBC',
  fasting: '{{hours}} घंटे खाली पेट',
  noFasting: 'खाली पेट ज़रूरी नहीं',
  afterMeal: 'खाने के बाद',
  turnaround: '{{hours}} घंटे में रिपोर्ट',
  remove: '{{name}} हटाएँ',
  selected_one: '{{count}} जाँच',
  selected_other: '{{count}} जाँचें',
  blocked: {
    included: '{{name}} में शामिल है',
    separateVisit:
      'अलग से बुक करें: खाली पेट और खाने के बाद की जाँच के लिए दो विज़िट चाहिए',
    limit: 'एक विज़िट में {{limit}} जाँच तक हो सकती हैं',
  },
  noMatchTitle: 'ऐसी कोई जाँच नहीं मिली',
  noMatchMessage: 'पर्चे पर लिखा नाम, या शुगर, किडनी जैसा कोई शब्द लिखें।',
  showAll: 'सभी जाँच देखें',
  checkoutTitle: 'घर से सैंपल',
  unavailable: 'इनमें से एक जाँच अब नहीं होती',
  duplicate: {
    title: 'पहले से बुक है: {{tests}}',
    message: '{{time}}, {{name}} ने बुक की। आपसे दोबारा पैसे नहीं लिए गए।',
    open: 'वह बुकिंग देखें',
    continue: 'फिर भी बुक करें',
  },
  collect: {
    identity: 'मैंने नाम और जन्म की तारीख मिला ली है',
    sampleNumber: 'सैंपल नंबर',
    hint: 'जैसा ट्यूब के लेबल पर छपा है।',
    confirm: 'सैंपल ले लिया',
  },
  reject: {
    note: 'परिवार के लिए नोट (ज़रूरी नहीं)',
    hint: 'परिवार मुफ़्त नया सैंपल या रिफ़ंड चुनेगा।',
    reasons: {
      wrong_identity: 'लेबल मेल नहीं खाता',
      haemolysed: 'सैंपल हीमोलाइज़ हो गया',
      late_transport: 'लैब देर से पहुँचा',
      wrong_container: 'गलत ट्यूब या डिब्बी',
      insufficient: 'सैंपल कम है',
    },
  },
};
