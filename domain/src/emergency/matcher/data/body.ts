import {defineConcept} from '../concept';

const CHEST_WORDS = [
  'chest, chestpain*, chestlo, chets, cheast, chesst, chst, heart, hart, breastbone, sternum',
  'seena, seene, seenay, seenae, seeney, chaati, chaathy, chaatiyo*, dil, hriday, kaleja, kaleje',
  'chaatil*, chaatin*, chaatim*, chaatia*, chaatik*, chaatipai, gunde*, gundello, rommu*, eda, edalo, hrudayam*',
];
const FACE_WORDS = [
  'face, facial, mouth, smile, lip',
  'chehr*, chehar*, chahr*, chera, munh, muh, muha, mooh, mu, mukh, honth, hoth',
  'mukham*, mukam*, moham*, mokham*, mukhan*, mooti*, noru, nooru, fes',
];
const LIPS_OR_TONGUE_WORDS = [
  'lip, lips, tongue~, tounge, toung',
  'honth*, hoth, hotho*, jeebh, jeeb, zubaan, zabaan',
  'pedavi*, pedavu*, pedal*, pedim*, pedam*, naaluk*, naalik*',
];
const THROAT_WORDS = [
  'throat~, airway*, windpipe, wind pipe',
  'gala, gale, galey, halak, saans ki nali',
  'gontu*, gontul*',
];
const LIMBS =
  'arm|arms|hand|hands|leg|legs|limb|limbs|haath|haatho*|baazu|baanh|pair|pairo*|paon|paanv|taang|taango*|taange*|cheyi|chey|cheyik*|cheti*|chetul*|kaalu|kaallu|kaali|kaaluchey*';
// "Sir" is also a form of address, so it needs a postposition.
const HEAD_WORDS = [
  'head, skull, forehead, scalp',
  'sir|sar me|mein|par|pe|se|ki|ke|phat*|phoot*|phod*, khopdi, maathe',
  'tala, talak*, talal*, talamee*, talap*, talan*, talab*',
];

export const CHEST = defineConcept(...CHEST_WORDS);
export const FACE = defineConcept(...FACE_WORDS);
export const LIPS_OR_TONGUE = defineConcept(...LIPS_OR_TONGUE_WORDS);
export const THROAT = defineConcept(...THROAT_WORDS);
export const LIMB = defineConcept(LIMBS);
export const HEAD = defineConcept(...HEAD_WORDS);
export const EYES = defineConcept(
  'eye, eyes',
  'aankh*, aakh, aakhe*',
  'kallu, kanlu, kannu*, kanugud*, gudlu',
);
export const BODY = defineConcept(
  'body, skin, nails, fingers',
  'shareer, sharir, badan, bodi, nakhun*',
  'ollu, vollu, ollant*, shareeram*, gollu',
);
export const BONE = defineConcept(
  'bone, bones, hip, spine, neck, ribs',
  'haddi*, koolh*, reedh',
  'emuk*, bokka, tunti',
);
export const JAW = defineConcept('jaw', 'jabd*, jabr*', 'davada*');

export const LEFT_ARM = defineConcept(
  'left arm|hand|shoulder|haath|cheyi|cheti*',
  'baaya*|baaye*|baae*|baai|baanye|baanya|ulte|ulta haath|baazu|baanh|kandh*',
  'edama cheyi|chey|cheti*|bhuj*, edamache*',
);

export const ONE_SIDE = defineConcept(
  `one|1|left|right|rt|lt side*|said|half|taraf|vaipu|${LIMBS}, half body|face, half of|the|his|her body|face, half of the|his|her body|face`,
  `ek|baaya*|baaye*|baae*|baai|baain|baany*|daaya*|daaye*|daae*|daai|daain|daany*|daahin*|daahn*|ulta|ulte|seedha|seedhe taraf|trf|or|side|said|hiss*|ang|${LIMBS},
   aadha|aadhe|aadhi shareer|badan|body|chehr*|ang`,
  `oka|okka|oke|edama|kudi vaipu*|pakka*|side|said|bhaagam*|${LIMBS}, okavaipu*, okapakka*, edamavaipu*, kudivaipu*, edamache*, kudiche*,
   sagam shareeram*|body|ollu`,
);

/** Any part of the body, to decide which one a symptom is in. */
export const BODY_PART = defineConcept(
  ...CHEST_WORDS,
  ...FACE_WORDS,
  ...LIPS_OR_TONGUE_WORDS,
  ...THROAT_WORDS,
  ...HEAD_WORDS,
  LIMBS,
  'knee*, back, stomach, tummy, abdomen, joint*, ankle*, foot, feet, heel, hip, neck, shoulder*, tooth, teeth, ear, ears, body, muscle*, gums, nose, eye*',
  'ghutn*, kamar, peeth, pet, jodo*, gardan, kandh*, daant*, kaan, badan, edi, masud*, naak, aankh*',
  'mokaal*, nadum*, veepu*, kadupu*, potta*, keell*, meda, bhuj*, panti*, pannu, chevi*, ollu, paadaal*, paadam, mukku*',
);

export const MOUTH = defineConcept('noti*, notlo*, notl*, nota');
