import fc from 'fast-check';
import {expect, test} from 'vitest';
import {findDangerSigns} from '../../src/emergency/findDangerSigns';

test.each([
  ['chest_pain', 'feels like something heavy is sitting on her chest'],
  ['stroke', 'mummy ka muh tedha ho gya'],
  ['breathing', 'oxygen level dropped to 84'],
  ['unconscious', 'తాతయ్య స్పృహ తప్పి పడిపోయారు'],
  ['seizure', 'मुंह से झाग निकल रहा है'],
  ['bleeding', 'చాలా రక్తం పోతోంది'],
  ['allergic_reaction', 'face swelled up after the injection'],
  ['injury', 'छत से गिर गया'],
  ['poisoning', 'purugula mandu tagesadu'],
  ['snakebite', 'saap ne kaat liya'],
  ['pregnancy', '7 months pregnant and bleeding'],
  ['infant', 'పాప పాలు తాగడం లేదు'],
  ['self_harm', 'chachipovalani undi'],
])('a writer is warned of %s for "%s"', (expectedSign, text) => {
  expect(findDangerSigns(text)).toEqual([expectedSign]);
});

test.each([
  'CHEST PAIN!!',
  'cheast pian frm 1 hr',
  'pain in the middle of his chest',
  'chest and back pain',
  'सीने में दर्द',
  'seene me dard',
  'sine m drd h',
  'dard ho raha hai chhati me',
  'चेस्ट में पेन है',
  'ఛాతీలో నొప్పి',
  'chaati noppi',
  'chathi lo nopi',
  'gundenoppi',
  'chestలో నొప్పిగా ఉంది',
  'naa chest lo pain',
])(
  'a writer is understood whatever the script, spelling or word order: "%s"',
  text => {
    expect(findDangerSigns(text)).toEqual(['chest_pain']);
  },
);

test.each([
  'no chest pain',
  'he doesn’t have any chest pain',
  'no fever, cough or chest pain',
  'no shortness of breath or chest pain',
  'no breathing problem',
  'chest pain: nil',
  'I am not thinking of harming myself',
  'खुद को नुकसान पहुंचाने का ख्याल नहीं आता',
  'na seene me dard hai na saans lene me takleef',
  'सीने में दर्द नहीं है',
  'न सीने में दर्द है न साँस फूलती है',
  'सीने में दर्द या सांस की तकलीफ नहीं है',
  'seene me dard nahi ghutne me dard hai',
  'ఛాతీ నొప్పి, ఆయాసం లేవు',
  'స్పృహ తప్పలేదు',
  'chaati noppi ledu',
])('a writer who denies a sign is not warned: "%s"', text => {
  expect(findDangerSigns(text)).toEqual([]);
});

test.each([
  'no fever chest pain since morning',
  'chest pain no fever',
  "cannot tell if it's acidity or heart attack",
  "can't take the chest pain anymore",
  'pata nahi gas hai ya seene me dard',
  'seene me dard se nahi so paye',
  'heart attack koi nahi hai ghar pe',
  'not feeling well chest pain',
  'never had chest pain like this before',
  'bukhar nahi hai par seene me dard hai',
  'सीने का दर्द नहीं जा रहा',
  'chati noppi undi kani jwaram ledu',
  'ఛాతీ నొప్పి తగ్గడం లేదు',
])('a writer who denies something else is still warned: "%s"', text => {
  expect(findDangerSigns(text)).toEqual(['chest_pain']);
});

test.each([
  ['breathing', "he isn't breathing"],
  ['breathing', 'saans nahi aa rahi'],
  ['breathing', 'dammu aadutaledu'],
  ['breathing', 'ఊపిరాడట్లేదు'],
  ['bleeding', 'खून नहीं रुक रहा'],
  ['unconscious', 'entha lepina levatledu'],
  ['self_harm', 'अब जीने का मन नहीं करता'],
])(
  'a writer is warned of %s where the negation is the danger: "%s"',
  (expectedSign, text) => {
    expect(findDangerSigns(text)).toEqual([expectedSign]);
  },
);

test.each([
  'he had a heart attack in 2019, routine lipid profile',
  'family history of stroke',
  'मिर्गी की दवा चल रही है',
  'రెండేళ్ల క్రితం గుండెపోటు వచ్చింది',
])('a writer who gives a medical history is not warned: "%s"', text => {
  expect(findDangerSigns(text)).toEqual([]);
});

test.each([
  'had a stent 2 years ago now having chest pain',
  'bypass 5 years back and severe chest pain today',
  '2 saal pehle stent dala tha ab seene me dard hai',
])('a writer who gives a history and a new sign is warned: "%s"', text => {
  expect(findDangerSigns(text)).toEqual(['chest_pain']);
});

test.each([
  'need a chest x-ray and have knee pain',
  'whichever slot fits',
  'खून की बहुत कमी है',
  'meri saas ko ghutne me takleef hai',
  'papa ne doodh nahi piya, fasting hai',
  'రక్తపోటు చాలా ఎక్కువగా ఉంది',
  'mokalu noppi chestundi',
  'gonthu noppi vachindi',
])('a writer whose words only resemble a sign is not warned: "%s"', text => {
  expect(findDangerSigns(text)).toEqual([]);
});

test('a writer is warned whatever else surrounds the sentence', () => {
  const noise = fc.string({unit: 'binary', maxLength: 200});
  fc.assert(
    fc.property(noise, noise, (before, after) => {
      expect(
        findDangerSigns(`${before} \nHe has chest pain\n ${after}`),
      ).toContain('chest_pain');
    }),
    {seed: 112, numRuns: 200},
  );
});
