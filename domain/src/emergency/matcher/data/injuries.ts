import {defineConcept} from '../concept';

export const BLOOD = defineConcept(
  'blood, bloody, blod, bld, blad',
  'khoon, koon, khun, rakt, lahu',
  'raktam*, raktham*, rakta, raktap*, raktal*, rattam, nettur*, netur*',
);
export const BLEEDING = defineConcept(
  '*bleed*, bleeding~, bleading, bled, bleding',
  'raktasrav*, raktsrav*, rakt|rakta srav*',
);
export const FLOWING = defineConcept(
  'flow*, coming, losing, loosing, lost, loss, oozing, running, there is, seeing, noticed, passing, lot|lots of, so|too much',
  'beh, bah, beha, baha, beht*, baht*, behn*, bahe, nikal, nikl*, nikla, aa, aaya, aara*, ja, gir*, dikh*',
  'kaar*, pot*, poyi*, poindi, povad*, vast*, ostund*, ostond*, vach*, ochind*, padut*, padind*, avut*, kanipis*',
);
export const GUSHING = defineConcept(
  'gush*, spurt*, pour*, pool, soak*, everywhere, all over, covered, drench*',
  'lathpath, lath path, fawar*, fuvar*, dhaar, khoon hi khoon',
  'madugu*, chimm*, tadisi*, kaaripo*, dhaara*',
);
export const HAEMORRHAGE = defineConcept(
  'haemorrhag*, hemorrhag*, black tarry, coffee ground*',
  'lahuluhan, lahu luhan',
  'raktapumadugu*',
);
export const VOMIT_OR_COUGH = defineConcept(
  'vomit*, vomiting~, vomting, throwing|threw|throws|bringing up, puk*, cough*, spitting',
  'ulti*, ultee, khaans*, khaasi',
  'vaanti*, vaantu*, vaamit*, kakku*, kakka*, daggu*, daggi*',
);
export const MINOR_BLEEDING_SITE = defineConcept(
  'gum, gums, brush*, piles, shav*, pimple*',
  'masud*, masur*, bavasir, daant*, brash',
  'chigull*, chigur*, pails, molal*',
);
export const PERIOD = defineConcept(
  'period*, menstru*, menses, piriyad*',
  'mahvari, mahavari, maasik',
  'nelasari*, bahisht*, rutu*',
);

export const SWOLLEN = defineConcept(
  'swell*, getting big*|thick*, double the size, swollen~, swolen, sweling, puff*, balloon*',
  'sooj*, phool gaya|gayi|gaye|gya|gyi|gae|raha|rahi|rahe|rha|rhe|kar|ke',
  'vaapu*, vaachipo*, vaachi po*, ubbi*, ubbu*, ubbaa*, pedav*|pedal*|naaluk*|gontu*|mukham*|moham*|antaa|mottam vaach*',
);
export const ANAPHYLAXIS = defineConcept(
  'anaphyla*, anaphylaxis~, epipen, severe|serious|bad allergic|allergy|drug reaction',
);
export const ALLERGY_TRIGGER = defineConcept(
  'allerg*, reaction, hives, sting, stung, bee, bees, wasp*, injection, peanut*, prawn*, after eating|taking',
  'elarji, riekshan, injekshan, madhumakkh*, tatai*, khaate|lete hi, khane|lene ke baad',
  'alarji, alerji, riyakshan, injakshan, teneteeg*, kandireeg*, tinnaka, tinagane, vesukunnaka, vesukogane',
);
export const THROAT_INFECTION = defineConcept(
  'tonsil*, thyroid, sore, cold, gland*, goitre',
  'thairaid, thayroid, thayraid, kharash, zukam, sardi',
  'jalubu*, tansil*',
);

export const SERIOUS_INJURY = defineConcept(
  `accident~, accidents, axident, acident, eksident, aksident, yaksident*, run|ran over, knocked down, stabbed, stab wound*, fell|fallen in|into * water|well|tank|pool|pond|river|lake|canal|sump, gunshot, gun shot, been|got|was shot,
   electrocut*, live wire, lightning, acid thrown, electric*|current|karant|karent|karentu shock|shaak, drown*, amputat*, caught fire, clothes|saree|dress|set * on fire, acid attack, cylinder|silendar|silindar blast|burst|phat*|pel*`,
  `durghatna~, hadsa, hadse, kuchal*, karant|current|karent lag*, bijli ka jhatka, bijli gir*, chaku|chhura|chhuri maar*|ghop*|ghonp*, goli lag*|maar*, doob gaya|gayi|gaye|gya|gae,
   kuen|kuye|kue|talab|nadi|tanki me|mein gir*, aag lag*|pakad*, jhulas*, tezaab`,
  `rod*|road pramaad*, pramaadam jarig*, pramaadamlo, karent*|current|shock|shaak kott*|tagil*, katti* podich*, katti to podich*, munigi*, baavilo|cheruvulo|neellalo padi*|padd*, nippantuk*, nippu|mantalu antuk*, mantallo`,
);
export const VEHICLE = defineConcept(
  'car, bike, bus, truck, lorry, auto, scoot*, vehicle, train, tractor, motorcycle',
  'gaadi, gaari, kaar, baik, trak, skoot*',
  'bandi, laari, bassu, kaaru, aato',
);
export const COLLISION = defineConcept(
  'hit, crash*, collid*, collision, skid*, overturn*',
  'takkar, takra*, thok, thokar, uda di*, palat*',
  'guddind*, guddes*, guddaa*, guddukun*, dhee, dheeko*, bolta',
);
export const HEIGHT = defineConcept(
  'roof*, terrace, stair*, steps, ladder, balcony, height, tree, building, st|nd|rd|th|first|second|third floor, scaffold*',
  'chhat, seedhi*, seedi*, sirhi*, manzil, ped, oonchai, balkani',
  'meda|daaba|midde meed*|pai*|nunchi|nundi, medamee*, medapai*, daaba*, metl*, metla*, nichchen*, chettu*, antastu*, bilding',
);
export const WOUND = defineConcept(
  'injur*, injury~, wound*, hit, banged, struck, smashed, crack*, split, cut, gash, trauma, crushed',
  'chot, chote*, ghaav, ghayal, zakhm*, phat gaya|gya|gayi, phoot gaya|gya, takra*, kat gaya|gayi|gya',
  'debba*, gaayam*, gaayaal*, gaayap*, pagil*, tagil*, tegi*',
);
export const BROKEN = defineConcept(
  'broke, broken, fractured, sticking|coming|came|poking out, visible, cut off, severed, crushed',
  'toot gaya|gayi|gya|gyi|gaye, tooti, baahar aa*|nikal*, kat ke|kar alag',
  'virig*, virg*, bayatik*, bayatak*, tegipo*, nalig*',
);
export const BURN = defineConcept(
  'burn, burns, burnt, burned, scald*',
  'jal gaya|gayi|gaye|gae|gya|gyi|chuk*, jala, jali, jale',
  'kaalipo*, kaalind*, kaalina*, kaalaayi, kaali po*, kaalchuk*',
);
export const SCALDING_LIQUID = defineConcept(
  'boiling, hot oil|water|milk|tea, acid',
  'khault*, ubalt*, ubl*, garam|garm tel|paani|doodh|chai',
  'marug*, marig*, masal*, vedi noone|neell*|neeru|paalu, yaasid',
);
export const SPILLED = defineConcept(
  'fell, spill*, spilt, splash*, poured, thrown',
  'gir*, pad gaya|gya, daal di*',
  'padi*, padd*, olik*',
);
export const STAND = defineConcept(
  'get|getting up, stand*, move, moving',
  'uth, utha, khad*, hil',
  'leva*, nilabad*, kadal*',
);

export const POISONED = defineConcept(
  'poisoned, poisoning~, overdos*, overdose~, mandu taagi padi*, empty strip*|bottle*|packet* of sleeping|pills|tablets|pesticide|poison, over dose*|dos, ovardoz, ovardos, ovar dos|doz, gas leak*|leek*, carbon monoxide',
);
export const POISON = defineConcept(
  `poison~, poision, poijan, paayijan, pesticide~, insecticide~, weedicide, fertili*, spray, herbicide, weed|rat|cockroach killer, ratol, phenyl*, phenol, finail, finayal, finel, bleach, harpic, harpik, lizol,
   dettol, acid, kerosene~, petrol, diesel, detergent, cleaner, cleaning liquid, thinner, chemical*, sanitizer, naphthalene, camphor, battery, batteries, coin, magnet*,
   mosquito liquid|repellent|coil, all out, good knight`,
  'zeher*, zehar*, zahar*, zaher, zehr*, zahr*, vish, keetnashak~, keet nashak, chhidak*|chhidk*|khet|fasal|spray wali|ki dawa*, chuh*|keed*|keere|machchar maar*|ki|wali, sulfas, salfas, celphos, tezaab, esid, mitti ka tel, sikka, baitri, kapoor',
  'visham*, visha, purugu*|purgu*|eluka*|elaka*|gaddi|kalupu|domala mandu*, purugulamandu*, purugumandu*, elukalamandu*, endrin, polam|polaniki * mandu*, yaasid, kirosin, kirasan*, ganneru*, naanem, byaatari',
);
export const SWALLOW = defineConcept(
  'drink*, drunk, eat*, licked, inhal*, had some',
  'pee, peeya, kha, khaya, khayi, khaye, khali, peeli, sungh*',
  'taagaa*, taagi, taagin*, taages*, taagut*, tinna*, tini, tinind*, tinnad*',
);
/** Past forms only: "takes many tablets" is a routine. */
export const SWALLOWED = defineConcept(
  'had too, took, taken, swallow*, swallowed~, consum*, ingest*, ate, eaten, drank, popped, gave, given, injected',
  'kha|pee|le|gatak|khila|de|laga li|lee|liya|liye|lie|lin|gaya|gayi|gaye|gae|di|diya, khaliya, khali hai, peeliya hai, nigal*, nigl*',
  'ming*, vesukunn*, veskunn*, vesesuk*, vesesk*, vesesa*, esukunn*, tines*, taages*, taagaa*, teesukunn*, teeskunn*',
);

const PILLS =
  'pills|tablets|tabs|capsules|goliya*|golia*|maatralu|taablets|taabletlu|tablet|billalu|sleeping|neend|nidra';
export const MEDICINE = defineConcept(
  PILLS,
  'pill, strip, medicine*, medication*, paracetamol, insulin, syrup, dose*',
  'goli, poora|poori patta|patti kha|nigal*|le|hi, dawa*, dawaiya*, dawaye*, taiblet',
  'maatra, maatral*, mandul*, nidramaatra*',
);
export const TOO_MANY = defineConcept(
  `too many|much, many, double, extra, all * tablets|pills|medicines together, all * * tablets|pills|medicines, lot|lots of, handful, bunch, whole|full|entire strip*|bottle|packet|pack|box|sheet, strip|bottle of, strips,
   ##|ten|fifteen|twenty|thirty|forty|fifty ${PILLS.replace('|tablet|', '|')}|paracetamol|dolo|crocin, all * sleeping, sleeping pills|tablets, at once, in one go`,
  'bahut|bohot|bahot|dher|kaafi saari|sari|saare|si, saari goliya*|neend, neend ki goliya*, kai goliya*, zyada, poora|poori patta|patti|strip|paiket|packet|dabba|dibbi|botal|bottle|sheeshi|dibba, ek saath, das|bees|tees goliya*|neend',
  'chaala maatralu|tablets|nidra*|taablets|ming*|ves*, ekkuva*, anni, maatralanni, mottam, nidramaatralu, nidra maatralu, okesari, oke sari, guppedu, padi|iravai|muppai maatralu|tablets|nidra*',
);

export const SNAKE = defineConcept(
  'snake*, snak, snek, cobra, kobra, viper, krait, scorpion~',
  'saanp, saanpo*, saap, saamp, sarp*, naag, naagin, karait, bichchu, bichhoo',
  'paamu*, paam, *paamu, naagupaam*, taachu*, katlapaam*, telu, telukaat*',
);
export const BITE = defineConcept(
  'bit him|her|me|my|his|our|on|the|dad|mom|father|mother, snake|cobra bit, *bite, bites, bitten, biten, byte, bait, sting, stung',
  'kaat, kaata*, kaati, kaate, kaatn*, das, dasa, dansa, dans, dank, *dansh',
  'karich*, karach*, karis*, karch*, karic*, *kaatu*, kaates*, kaatves*, kutt*',
);

export const BRUISE = defineConcept(
  'bruis*, needle, toe*, nail',
  'sui, nishan',
  'soodi*',
);
export const FIRE = defineConcept(
  'fire, flame*, stove, cracker*, blast',
  'aag, patakh*, chulh*',
  'nippu*, mantal*, tapas*',
);
export const ROUTINE = defineConcept(
  'daily, every day, everyday, usual, as prescribed, regular*',
  'roz, rozana, hamesha',
  'roju, rojoo, pratiroju',
);

export const FANG_MARK = defineConcept(
  'fang, fangs, venom*',
  'daant* ke nishan',
  'korala*, kora gurt*',
);
export const BY_MISTAKE = defineConcept(
  'by mistake, accidental*, grandpas, grandmas, grandfathers, grandmothers',
  'galti se, daadi|daada|naani|naana|daadaji ki',
  'porapat*, teliyaka, ammamma|naanamma|taatayya|taata maatral*|mandul*|tablets|bp|sugar',
);
export const FINGER = defineConcept(
  'finger*, thumb, toe',
  'ungl*, ungal*',
  'velu, vellu',
);

export const STREAMING = defineConcept(
  'flowing, dripping, from ear|ears|mouth, from * ear|ears|mouth',
  'beh, bah, bahe, beht*, baht*, kaan|munh|muh se',
  'kaarut*, kaart*, potune, vastune, chevi*',
);
