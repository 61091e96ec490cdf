import {defineConcept} from '../concept';

const ATTACK = 'attack~|atak|attak|ataik|etak|etaik|atyak|atac|attacks';

export const HEART_ATTACK = defineConcept(
  `heart|hart|hert|haert|hurt|heat|cardiac|hard ${ATTACK}, heartattack~, hartatak~, cardiac~|kardiak arrest~, heart|hart fail|fel`,
  `dil ka|ke daura|daure|dohra, hridayaghat~, hridyaghat~, ${ATTACK} aaya|aa|aya|pada`,
  `gundepot*, gunde pot*, ${ATTACK} vach*`,
);

export const PAIN = defineConcept(
  'pain, pains, paining, painful, pian, pan, *tpain, ache, aches, aching, hurt*, agony, angina, stabbing, cramp*',
  'dard*, drd, darad, dukh*, peeda, pira, tees, chubh*',
  '*noppi*, *noppul*, *neppi*, noppe*, nopp, nostund*, nostond*, potu, potuga, potlu, baadhaga, podust*, podich*, laagut*, laagest*',
);

export const PRESSURE = defineConcept(
  `tight*, tait, heavy, hevi, heaviness~, pressure~, preshar, pressing, pressed, squeez*, crush*, constrict*, discomfort~, uneas*, weight on,
   sitting on, elephant, band around, clutch*, holding, grip*, grabb*`,
  'bhaari*, bhaar lag*|sa|jaisa|hai|mehsus, takleef, dabav, dabaav, dabao, dabaw, dab, daba, jakad*, jakd*, jakar*, jakr*, kasav*, kas, bojh, wazan sa|jaisa|rakh*|lag*|mehsus, patthar, pakad*, pakd*, nichod*, ghutan, bechaini, phat',
  `ibbandi*, asaukary*, baruvu*, baruv*, bhaaram*, bhaarang*, bigu*, bigis*, bigin*, pattes*, pattin*, pattuk*, patti vesi*|nattu, ottidi*, vattidi*, nokk*, pind*, adim*,
   melipe*, meli, banda, raayi, koorchunnat*`,
);

export const BURNING = defineConcept(
  'burning, burns',
  'jalan, ghabrahat~',
  'manta*, dada*',
);
export const SWEAT = defineConcept(
  'sweat*, swet*, clammy, perspir*',
  'paseen*, pasin*',
  'chemat*, chamat*, chemtal*',
);
export const PULSE = defineConcept(
  'pulse, pals, heartbeat, heart beat*',
  'nabz, nabj, naadi, dhadkan, dharkan',
  'gunde kottuko*',
);
export const HEART = defineConcept('heart', 'dil', 'gunde');

export const BREATH = defineConcept(
  'breath, breaths, breathe, breathes, breathing~, breth*, brething, breethe, breething, braeth*, brathe, enough air, get|getting|for air',
  'saans*, sanse*, swaas, swans, shwas, saas le|li|lene|leni|phool*|ruk*|atak*|ukhad*|band|chadh*, saas ki takleef|dikkat|problem',
  `oopir*, upri, vupir*, oopri*, opiri*, swaasa*, gaali|dammu aad*|and*|peel*|tees*,
   oopir*|swaasa*|breath* aad*|andat*|andad*|andak*|andal*|tees*|teesk*|peel*|salap*, oopir*|swaasa* * aad*|andat*|andad*|tees*|peel*`,
);

export const LABOURED = defineConcept(
  'short*, out of, weak, pauses, gasp*, labour*, labor*, heavy, heavily, fast, rapid*, shallow, slow*, noisy, irregular, less',
  'phool, phoolt*, phooln*, phooli, ukhad*, ukhar*, atak*, atk*, ghut, chadh*, tez, dheemi, toot*',
  'egab*, egas*, vegam*, vegang*, baruvu*, bhaaram*, bhaarang*, pattes*, bigus*',
);

export const BREATHLESS = defineConcept(
  'breathless*, breathless~, breathlessness~, brethless*, dyspn*, sob, panting',
  'haanf*, haaf rah*, dam|dum phool*',
  'aayaasam*, aayaasang*, aayaasap*, aayaasa, dammu vast*|ost*|vach*|och*|ekkuva*|baaga|patt*, dammost*, mosa vast*|ost*, roppu*',
);

export const SUFFOCATING = defineConcept(
  `gasp*, suffocat*, suffocating~, choking, choked, choke, chokes, chocking, chocked, strangl*, cant|cannot cry|cough, asthma|astama|asthama ${ATTACK}`,
  `dam|dum ghut*|ghot*, dam|dum * ghut*, gala ghut*, dama|dame|asthma|asthama ka daura|${ATTACK}, saas nahi|nhi|nai aa|le|aari`,
  'ukkiri*, egashwaas*, egaswaas*',
);

export const STUCK = defineConcept(
  'stuck, lodged, block*, clos*, obstruct*, tighten*',
  'atak*, atk*, phans*, phas, phasa, phasi, band',
  'irukk*, addu, addupad*, addam*, addang*, moosuk*, bigus*, bigis*',
);

export const BLUE = defineConcept(
  'blue, bluish, blueish, purple, grey, gray',
  'neela, neele, neeli',
  'neelam*, neelang*, neeli*, blu',
);
export const TURNED_BLUE = defineConcept(
  'turn*|going|gone|went|becom*|became blue|bluish|purple, cyanos*',
  'neela|neele|neeli|blue pad*|par',
  'neelang*|neelamga maar*|ayi*|aipo*|ayy*|avut*, neelam|blue ga maar*|ayi*|aipo*|ayy*|avut*',
);

export const OXYGEN = defineConcept(
  'oxygen~, spo 2, o 2, saturation~, sats, oksijan, aksijan',
);
export const LOW_READING = defineConcept(
  'low, drop*, fall*, fell, down, below, 5#, 6#, 7#, 8#',
  'kam, gir*, ghat',
  'takkuva*, taggi*, taggut*, padipo*',
);
export const INHALER = defineConcept('inhaler~, inhelar, nebuli*');
export const HELPING = defineConcept(
  'help*, work*, relief',
  'kaam, asar, aaram, fayda',
  'pani che*, paniche*, taggat*, taggad*, taggal*',
);

export const EXERTION = defineConcept(
  'stairs, climbing, jogging, running, exercise, gym',
  'seedhi*|seedi*|sirhi* chadh*|chad*, daudne',
  'metlu, parigedit*, parigett*',
);
export const THROUGH_NOSE = defineConcept(
  'through|from nose, through|from * nose|nostril',
  'naak se',
  'mukkuto, mukku to|dwara',
);
