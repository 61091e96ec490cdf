import {defineConcept} from '../concept';

export const PREGNANT = defineConcept(
  'pregnan*, pregnant~, pregnen*, pregnet, pragnent, preg, expecting, trimester, th|rd month, weeks along, miscarr*, after delivery, postpartum',
  'pet me|mein bachcha|bachche|baby, garbhav*, garbhv*, garbh, pet se hai|hoon|hu|hain, ummeed se, *va|*van|*ve|*ven|chhatha|chautha|teesra mahina|mahine, delivery|dilivari|dilivri ke baad',
  'garbhin*, garbham*, garbhant*, kaduputo, kadupulo bidda*|baby, kadupu to, nelalu nind*, *va|*do|aaro nela|nelalo, kaanpu*, prasav*',
);

export const IN_LABOUR = defineConcept(
  'water|waters broke*|break*|burst|leak*, water|waters has|have|bag|just broke*|burst, labour|labor|lebar|delivery pain*|pen, in labour|labor',
  'paani ki thaili, prasav peeda|dard',
  'puriti nopp*, puritinopp*, ummaneeru*, umma neeru',
);
export const SPOTTING = defineConcept(
  'spotting, clots, leaking fluid, fluid leak*',
  'paani nikal*|chhoot*|gir*|beh',
  'neeru po*|kaar*',
);
export const ABDOMEN = defineConcept(
  'stomach, abdom*, belly, tummy',
  'pet, pedu',
  'kadupu*, potti*, potta*',
);

export const BABY = defineConcept(
  'baby, babys, babies, bebi, infant, newborn~, new born, neonate, toddler, day|days|week|weeks|month|months old, little one',
  'bachcha, bachche, bachchi, baccha, shishu, navjat~, munna, munni, din|mahine|hafte|maah ka|ki|ke beta|beti|bete|pota|poti',
  'bidda*, pasi, pasib*, pasip*, pasik*, pasiv*, shishuv*, chanti, chantip*, chantib*, pillaad*, pillod*, pillavaad*, pilla, paapaayi*, nelala|rojula|vaaraala paapa*|babu*',
);

/** "Paapa" is a baby girl in Telugu and a father in Hindi, so it needs a Telugu verb. */
export const TELUGU_BABY = defineConcept('paapa, paapak*, babu, babuk*');
export const TELUGU_VERB = defineConcept('*indi, *undi, *aadu, ledu, paalu');

export const FLOPPY = defineConcept(
  'floppy~, flopy, limp, lethargic~, listless, unusually|very sleepy|drowsy, like a rag, cold to touch',
  'dheela, dheeli, dhila, nidhal, bejaan, lunj, bahut|bilkul|ekdam sust, sust pad*, thanda|thandi pad*',
  'vaalipo*, velaad*, velad*, deela*, chachu*, challabad*, challaga ayi*|aipo*|ayy*, mettaga ayi*|aipo*|ayy*, mettabad*, vadalipo*, neerasinch*, totakoora',
);
export const FEED = defineConcept(
  'feed, feeds, feeding, fed, breastfe*, suck*, latch*, nursing, milk, drink*|drunk milk, drink*|drunk * milk',
  'doodh',
  'paalu taag*|patt*|teesuk*|cheek*, paalu * taag*|patt*, paalutaag*',
);
export const MILK = defineConcept('milk, feeding', 'doodh', 'paalu');
export const DRINK = defineConcept('pee, piya', 'taaga*, taagt*, taagutal*');
export const GAVE_UP = defineConcept(
  'stopped',
  'peena band|chhod*',
  'maanes*, aapes*',
);

export const CHILD = defineConcept(
  'child, kid, toddler, baby, # year|yr old',
  'bachcha, bachche, bachchi',
  'pillaad*, pillod*, pillavaad*, babu',
);
export const BLURRED_VISION = defineConcept(
  'blur*',
  'dhundhl*, dhundhal*',
  'masak*',
);
