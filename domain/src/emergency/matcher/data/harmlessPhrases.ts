import {defineConcept} from '../concept';

const CHEST = 'chest|seene|seena|chaati';
const LAB_WORD =
  'test*|check*|profile|panel|report*|scan|screening|sample*|package';

/** Everyday phrases that contain an alarming word. Their words are hidden from the rules. */
export const HARMLESS_PHRASE = defineConcept(
  // Tests, doctors and long-term conditions.
  `blood|blad|khoon|rakt|rakta|raktam ${LAB_WORD}|sugar|shugar|pressure|preshar|group|grup|count*|work|thin*|draw*|collect*|donat*|culture,
   blood|blad|khoon|rakt|rakta|raktam level*|glucose|urea|jaanch|jach|pariks*|patla|patle|kam|dena|dene|lena|lene|lete|nikaalne|nikalte|potu|heenat*|takkuva*|namuna*|tees*|teey*|ivv*|ichch*,
   blood|blad|khoon|rakt ki|ka|ke ${LAB_WORD}|jaanch*|jach|kami|saimpal|namuna, draw*|collect*|give|giving|take|taking|donat* blood,
   raktamlo chakkera|sugar|shugar, khoon me|mein sugar|shugar, bleeding time|disorder, breath|breathing ${LAB_WORD}|exercise*|smell*, bad breath, saans|saanso me|se|ki badbu|durgandh, swaasa vyayam*,
   pregnancy|pregnensi ${LAB_WORD}, pulse oximeter|polio,
   ${CHEST} ${LAB_WORD}|x|xray|eksre|eks|ct|physician|specialist|doctor|clinic|hospital|physio*|workout, ${CHEST} ka|ki x|xray|eksre|eks|ct|jaanch,
   heart|hart|gunde ${LAB_WORD}|patient*|peshent|health|specialist|doctor|hospital|pariks*|jabbu*|surgery|operation,
   dil|heart|hart ka|ki|ke mareez|takleef|jaanch|bimari|doctor|dawa*|test*, dil se`,
  // Colds and skin complaints on the chest.
  `${CHEST} congestion~|cold|hair|rash*|acne, ${CHEST} me|mein|par|pe|lo|meeda balgam|kaf|kapham|khujli|daane|durada|daddur*,
   chaatilo kapham, rash*|acne|pimple*|itching|mole|phlegm|mucus on|in chest, rash*|acne|pimple*|itching|mole|phlegm|mucus on|in * chest,
   heart burn, heavy heart|meal*|food|dinner|lunch|breakfast|rain*|traffic`,
  // Other senses of a word.
  `food|phud poison*|poijan*|poijn*|paayijan*, panic|anxiety|migraine|gas|gastric|acidity|gout|sinus attack*|ataik, stroke of,
   cough*|sneez* fit|fits, fit|fits of|my|our|me|us|your|into|well|best|fine|certificate, that|which|whichever|whatever|slot|time|it fits,
   a fit person|man|woman, khaansi|chheenk*|hansi|gusse|migraine|maigren ka|ke daura|daure, daure par|pe, uric|folic|yurik acid|esid|yasid, acid reflux|peptic,
   accident insurance|policy|claim|ward|hospital|care, accident and trauma|emergency, by accident, passed out of|from, dying to|for, baby shower, blue gate|door|house|building|board,
   hair fall*, baal gir*|jhad*, fell|fall|fallen asleep|sick|ill, current|karant|karent bill|ledu|poyindi|cut, power cut,
   neela|neele|neeli|neelam gate|get|darwaz*|makan|ghar|building|getu`,
);
