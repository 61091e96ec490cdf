import {defineConcept} from '../concept';

const LONG_UNITS =
  'year*|yr|yrs|month*|weeks|saal|saalo*|varsh*|baras|mahin*|hafto*|samvatsar*|*ella|*ellu|*ellaki|*endla|*endlu|edaadi*|nela|nelal*|vaaraal*';

export const SEVERE = defineConcept(
  `severe*, sever, serious*, heavy, heavily~, heavly, a|very|really bad, badly, lot, lots, alot, much, very, profuse*, massive, major, extreme*, intense,
   unbearable~, terrible, excess*, continuous*, continous*, nonstop, non stop, uncontroll*, deep, deeply, big, keeps, hevi`,
  `bahut, bohot, bahot, bohut, bhot, bhut, bht, zyada, jada, jyda, kaafi, tez, buri, bura, gambhir, bhayankar, bhayanak, lagatar, lgatar,
   bhaari, gehr*, gahr*, zor, zordar, khoob, itna`,
  'mastu, chaala, baaga, ekkuva*, teevra*, vipareet*, gatti*, balam*, balang*, pedda, lotu*, dhaara*, ghoram*, ghorang*, okate',
);

export const MILD = defineConcept(
  'mild*, slight*, little, minor, small, tiny, bit, occasional*, sometimes',
  'halka, halki, halke, thoda, thodi, thora, zara, mamuli, chhota, chhoti, kabhi kabhi',
  'konchem, koncham, koddiga, kaasta, chinna, swalp*, appudappudu, light ga',
);

export const SUDDEN = defineConcept(
  'sudden*, suddenly~, abrupt*, all at once, just now, minutes ago, rapid*, fast, quickly',
  'achanak~, ekdam, ekdum, ek dam|dum, abhi abhi, tezi se',
  'akasmat*, hathat*, okkasari*, okka sariga, unnattund*, unnatlund*, sadan*, ippude, vegam*, vegang*',
);

export const DIFFICULTY = defineConcept(
  'difficult*, difficulty~, trouble*, problem*, problam, prob, issue*, struggl*, hard, distress, effort, fighting',
  'takleef*, taklif~, dikkat*, dikat~, pareshani~, mushkil~, kathin*, samasya, kasht',
  'ibbandi*, ibandi~, kashtam*, kashtang*, kashtap*, praablam*',
);

export const STOP = defineConcept(
  'stop*, control*, ceas*',
  'ruk, ruka, ruki, ruke, rukt*, rukn*, rok*, band, bandh, tham, kaabu',
  'aagutal*, aagi*, aagat*, aagad*, aagal*, aagak*, aaga, aagt*, aapal*, aapes*, taggat*, taggad*, nilichi*',
);

export const FALL = defineConcept(
  'fell, fall, fallen, falling, felldown, slipped, jumped, thrown',
  'gir, gira, giri, gire, girn*, girk*, girg*, fisal*, kood, koodi, koodk*',
  'padipo*, padi, paddaa*, paddar*, paddad*, paddan*, padind*, padda, jaari*, dooki*, dookes*, dookaa*',
);

/** The event is long past. */
export const LONG_AGO = defineConcept(
  `${LONG_UNITS} ago|back|before|earlier|pehle|pahle|pahale|phle|pehele|kritam*|kinda*|mundu, in|since 19##|20##, 19##|20## me|mein|lo|se,
   last|previous|pichle|pichhale|gaye|gata|poyina|ninnati ${LONG_UNITS}, long ago|back, in the past, childhood, as a child|kid|teenager, used to, last time`,
  'bachpan, pichli baar, purana|purani|purane, pehle kabhi',
  'gatam*, chinnappudu, chinnatanam*, appatlo, okappudu, poyinasari, poyina sari, nirudu',
);

/** The complaint has lasted for months or years. */
export const LONG_STANDING = defineConcept(
  `for|since|from ${LONG_UNITS}|birth, for|since|from * ${LONG_UNITS}, for|since|from * * ${LONG_UNITS}, chronic, ${LONG_UNITS} se|nunchi|nundi|ga`,
  'janm|janam se',
  'elluga, yelluga, endluga, nelaluga, samvatsaraluga, puttuka*',
);

/** The event is happening now, whatever else the sentence says about the past. */
export const ONGOING = defineConcept(
  'again, having, sudden*, right|just now, tonight, symptoms now, since|from|this morning|night|evening, now|today has|he|she|severe|chest|got|not',
  'phir, fir se, dobara, achanak~, ho|aa|pad|phool|beh raha|rahi|rahe|rha|rhi|rhe, subah|raat se, ab|abhi|aaj seene|chaati|saans|behosh',
  'malli, vastund*, ostund*, vastond*, vastunn*, akasmat*, hathat*, ippudu chaati*|gunde*|oopiri*|spruha*',
);

/** The condition is named as a diagnosis, a risk or the reason for a test. */
export const MEDICAL_HISTORY = defineConcept(
  `history, h / o, risk*, prevent*, avoid, survivor, recover*, follow up, followup, post, after his|her|my|the, previous, prior, old case, screening,
   medicine*, medication*, meds, tablet*, drug*, disorder, physio*, rehab*, awareness, runs in, died of|from, passed away, gave me, chance, chances, patient hai|hain|kabatti,
   stroke|paralysis|fits|seizure|attack patient*`,
  'ki|ka|ke dawa*|goli*|ilaaj|mareez|khatra|khatre|jokhim|bimari|itihas, se bach*, rokne',
  'mandu*, maatra, maatral*, taablet*, rogi, peshent, charitra, raakunda, avakash*, muppu, nivaran*, kolukun*',
);

/** The noun that a denial is about in "no cough or shortness of breath". */
export const COMPLAINT = defineConcept(
  'short*, loss, lost, slurr*, difficult*, difficulty~, trouble*, problem*, prob, issue*, distress',
  'takl*, dikkat*, pareshani~, phool*',
  'ibbandi*',
);

/** A date beside one of these dates it, and says nothing about a symptom in the same sentence. */
export const PAST_EVENT = defineConcept(
  'stent*, bypass, angio*, surgery, operat*, pacemaker, diagnosed, diabet*, sugar, bp, covid, attack, stroke, accident',
  'baipas, opreshan, aapreshan, sarjari, shugar, ataik, daura, lakwa',
  'aapareshan, gundepotu, pakshavatam',
);
