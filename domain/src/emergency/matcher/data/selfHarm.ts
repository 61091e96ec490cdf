import {defineConcept} from '../concept';
import {NAHI} from './grammar';

const ONESELF = 'myself|himself|herself|themselves|themself|myslef|self';
const WANT =
  'want*|wanna|wish|wishes|wishing|like|plan*|going|decided|ready|tried|tries|trying|try|threaten*|urge*|thinking|thought*|think*';

export const SELF_HARM = defineConcept(
  `suicid*, suicide~, sucid*, suside, susaid, soosaid, suisaid, self harm*, selfharm*,
   kill*|harm|harming|harmed|hang*|hung|cutting|cuts|hurting|poisoned|drown|finish ${ONESELF}, kill*|harm*|hang* my|him|her self,
   ${WANT} to hurt|cut|burn ${ONESELF}, ${WANT} die|dying|jumping, goodbye note|letter, disappear forever, life * not worth, life isnt worth, life is pointless|meaningless, ${WANT} to|of|about die|dying|death|jump*, ${WANT} to just die, wish|wishes * was|were|could dead|die,
   end*|take|taking|took|finish* my|his|her|their|this life, end*|take|taking|took my|his|her|their own life, end|ending life|everything, end|ending it all,
   ${WANT} to|of|about end|ending it, better off dead, better off without me, better to die, rather die, better if * die*|dead, better off if * die*|dead|was|were|am, cutting my|his|her arm|arms|thigh*|skin, should just|not die|live, should die,
   no reason|point|will|desire|wish|interest * live|living|life, no point living, nothing to live, not worth living, tired|sick of living|life, fed up of|with life|living,
   cut*|slit*|slash* wrist*|vein*, cut*|slit*|slash* my|his|her|their|the|both wrist*|vein*, hanging from * fan|ceiling, hanging from fan|ceiling, found * hanging, noose,
   never wake up, ${WANT} to hang`,
  `aatmahatya~, aatmhatya~, aatma|aatm hatya*, khudkushi~, khud kushi|khushi,
   marna chah*|hai|h, mar hi jaana|jau*|jaoon|jaun*, koodne ka|ki man|mann|soch*|koshish|khayal|dhamki, jeene ki * khatam|khatm|mar, mar jaana|jau*|jaoon|jaun*|jaaung*|jaong*|jane|jaon, marne ka|ki|ke|ko man|mann|dil|ji|khayal*|khyal*|vichar*|koshish|soch*|baat*|ichcha|dhamki,
   jaan de|dena|dene|dedu*|dunga|dungi, apni jaan le*, khud|aap|apne ko khatam|khatm|maar*|nuksan|chot|kaat*|aag|hurt,
   zindagi|jindgi|jeevan|life khatam|khatm|samapt, sab khatam|khatm kar*, sab kuch khatam|khatm kar*, zindagi|jindgi|jeene se tang|thak*|ub,
   jeena ${NAHI}, ${NAHI} jeena, jeena bekar, jee|jeekar|jeeke kar|ke|kya kya|karu*, zinda ${NAHI} rehna|rahna, zinda rehna|rahna ${NAHI},
   phaansi, phaasi laga*|le*, phanda, phande, pankhe se|pe|par latak*, nas|nase*|kalai|kalaai kaat*`,
  `aatmahaty*, chanipovaal*, chanipota*, sachipovad*, saavaal*, chanipoda*, chanipovad*, chanipote, chachipovaal*, chachipota*, chachipoda*, chachipovad*, chachipote, sachipovaal*, sachipota*,
   chani|chachi povaal*|pota*|poda*|pote, chaavaal*, chaavad*, chaavu tappa|okkate, chaave maargam|daari|melu|nayam|sharanyam, uri vesu*|vesk*|pett*|posu*, urives*, uresu*, uresk*,
   praanam*|praanaal* teesuk*|teesk*|teeses*, jeevit*|life mugin*|antam|chaalin*|end|virakti, jeevit* meeda virakti, jeevit* vaddu|chaalu, jeevit* * vaddu|chaalu, nannu nenu champ*|gaaya*|haani|baadh*|hurt, champuko*, champukun*,
   cheyi|chey|cheti*|manikattu*|naram|naraal* kosuk*|kosk*|koses*, batik*|bratik*|batakadam|batakatam enduku|vrudha|waste|vest|anavasaram|dandaga|em|laabham, enduku batak*|bratak*`,
);

/** Dangerous when negated: "I can't go on". */
export const CARRY_ON = defineConcept(
  'want* to be here, want* to go on, go on anymore|living|like',
  'batakaal*, bratakaal*, batukaal*, bratukaal*, batkaal*, jeevinchaal*, batiki undaal*',
);

export const LIVE = defineConcept(
  'to live, wanna live, living, alive, exist',
  'jeena, jeene, zinda',
  'batak*, bratak*, batuk*, bratuk*',
);
export const WISH = defineConcept(
  'want*, wanna, wish, like, point, reason, see * point',
  'chah*, man, mann, dil, ichcha, wajah, matlab, fayda, faida, tamanna, ummeed',
  'ishtam, aasha, korika, ardham, artham',
);
