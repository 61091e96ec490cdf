import {defineConcept} from '../concept';

/** The spellings of Hindi "not", for use inside a phrase. */
export const NAHI = 'nahi|nahin|nhi|nhin|nai|nahe|nehi|nahee';

/** Negates what follows it. */
export const LEADING_NEGATOR = defineConcept(
  `no, not, nt, never, without, neither, denies, denied, cannot, cant, cnt, couldnt, unable~, inability, wont,
   wouldnt, isnt, arent, wasnt, doesnt, dosent, doesent, dont, didnt, hasnt, havent, barely, hardly, refus*`,
  'na hi|to|koi, bina',
);

/** Hindi "na … na" is "neither … nor". A single "na" is a tag ("hai na") or Telugu for "my". */
export const PAIRED_NEGATOR = defineConcept('na');
export const HINDI_MARKER = defineConcept(
  'hai, hain, h, tha, thi, me, mein, dard, hua, hui, hue, raha, rahi, rahe, rha, rhi, rhe',
);

/** Negates what precedes it. The Telugu verbs here have no meaning of their own: come, become, seem. */
export const TRAILING_NEGATOR = defineConcept(
  'nil, none, absent, not there|present|coming, isnt there|coming, ruled out',
  `${NAHI}, ni aa|le|pa|ho|hai|h|ruk*|uth|bol|pee`,
  `ledu*, ledandi, ledanta, ledani, ledh, levu*, levandi, leru, ledem, lenu, leka, lekapo*, lekun*, leni, kaadu, kaadandi,
   raaled*, raale, raadu, raavu, raaka*, raavatl*, raavadl*, raatled*, raavadamled*, raavatamled*, kaaled*, kaavatl*,
   avvaled*, avvatl*, avled*, undadu, undatl*, jaragaled*, anipinchal*, anipinchatl*, kanipinchal*, kanipinchatl*, vastaled*, ostaled*`,
);

/** A Telugu verb carries its negation as a suffix: aadatledu, matladalekapotunnaru, aagakunda. */
export const TELUGU_NEGATIVE_VERB = defineConcept(
  `*ledu*, *ledandi, *ledanta, *ledani, *tled, *levu, *leka, *lekapo*, *lekun*, *alenu, *aleru, *atle, *atla, *atlee,
   *tamle, *damle, *akunda, *akapo*, aadaka, andaka`,
);

/** In "khoon nahi ruk raha" the negator belongs to the verb after it, and the blood is not denied. */
export const HINDI_VERB_AFTER_NEGATOR = defineConcept(
  `ruk*, tham, thamta, band, kam, ghat*, seh, sah, saha, bardasht, uth, utha, uthe, uthi, utht*, jaag, jaage, jaagi, jaaga,
   bol, bolt*, bola, bole, boli, hil, hila*, hilt*, khol*, khul*, pee, piya, peeta, peeti, pehchan*, pahchan*, phool, phoolt*, phooli, ghut, ghutta, atak, atka, khoya,
   kaata, dikh*`,
);

/** Contains a negator, but denies nothing. */
export const FALSE_NEGATOR = defineConcept(
  'cant|cannot take the|this, not only|sure, without gasp*|panting, dont know, never had|felt * * like|this|so, never had|felt * like|this|so',
  `pata|koi ${NAHI}, dard|pain se ${NAHI}, ${NAHI} pata|malum, dard|pain|jakdan ${NAHI} ja|jata|gaya,
   aisa|itna * kabhi ${NAHI}, aisa|itna * * kabhi ${NAHI}, aisa|itna * * * kabhi ${NAHI}`,
);

/** A negation passes over these words to the one it is about. */
export const FILLER = defineConcept(
  `a, an, any, the, his, her, my, him, of, to, 2, be, been, is, are, was, have, has, had, having, get, getting, got, feel, feels,
   feeling, felt, able, even, at all, really, more, longer, other, further, known, current*, recent, history, sign*, symptom*,
   complain*, episode*, thought*, thinking, about, intention*, plan, plans, planning, urge*, experienc*, take, taking, catch, seem*, much, severe, heavy, major, serious, properly`,
  `koi, kuch, bhi, hi, to, toh, tak, bilkul, kabhi, abhi, ab, ka, ki, ke, me, mein, se, jaisa, jaisi, jaise, aisa, aisi, vagera~,
   karne, pahunchane, pahuchane, shikayat, lakshan, naam, khayal*, khyal*, vichar*, irada, lene, le, li, liya, aa, aata, aati, aate, ho, hota, hoti, hua, hui, de, kar, theek se, thik se`,
  `emi, em, emee, edi, evi, asalu, assalu, kooda, aithe, matram, eppudu, ippudu, inka, lo, loki, ga, lanti*, ani, elanti, etuvanti, sariga,
   lakshan*, alochan*, chesukovalane, chesukune, ane, raavadam, raavatam, raavat, raatam, avvadam, avvatam, kaavadam, kaavatam`,
);

export const LIST_CONNECTOR = defineConcept(
  'or, nor, /',
  'ya, athva',
  'gaani, leda',
);

/** Makes a trailing negator cover the whole list before it: "dard, bukhar kuch nahi". */
export const LIST_SUMMARY = defineConcept(
  'none',
  'kuch, vagera~',
  'levu, levandi, emi, evi, lanti*',
);

/** Marks a statement of its own, which a denied list cannot contain. */
export const FINITE_VERB = defineConcept(
  'is, are, was, has, have, having, had, got, feels, he, she, i, and, if, whether, its, since, now, please, pls',
  'hai, hain, h, he, tha, thi, the, raha, rahi, rahe, rha, rhi, rhe, gaya, gayi, gaye, gae, gya, hua, hui, liya, li, aaya, pada, kaata, samajh',
  'undi, *indi, *undi, *aaru, *aadu, *aayi, *aanu, kaani',
);

/** Starts a new clause. */
export const CONTRAST = defineConcept(
  'but, however, although, though, except, otherwise',
  'lekin, magar, kintu, parantu, sirf, bas, keval',
  'kevalam',
);
