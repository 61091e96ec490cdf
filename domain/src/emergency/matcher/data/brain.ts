import {defineConcept} from '../concept';
import {NAHI} from './grammar';

export const STROKE = defineConcept(
  'stroke, strok, strock, storke, paralys*, paralyz*, paralysis~, paralis*, pairalis*, peralas*, brain|bren hemorrhage~|haemorrhage|hemrej|hemarej|bleed*|attack',
  'lakwa*, lakwe, lakava, lakua, falij, faalis, pakshaghat*',
  'pakshavat*, paksha vat*, pakshavatam~',
);

export const DROOPING = defineConcept(
  'droop*, drop*, sag*, twist*, crooked, lopsided, uneven, deviat*, slant*, tilt*, bent, pulled, fallen, to|on one side',
  'tedh*, terh*, tircha, tirchi, latak*, latk*, mud, ghoom, khinch*, ek taraf ho|jhuk*',
  'vankar*, vankr*, vanker*, pakkaku, pakkaki, vaipuku, vaipuki, jaari*, vaali*, vangi*',
);

export const SPEECH = defineConcept(
  'speech, speach, speak*, talk*, words',
  `bol, bola, boli, bolna, bolne, bolte, zubaan, zabaan, aawaz, baat kar, baat ${NAHI} kar`,
  'maata, maatal*, maatlaad*, maatad*',
);

export const SLURRED = defineConcept(
  'slur*, funny, strange*, thick, garbl*, jumbl*, unclear*, mumbl*, incoherent, gibberish, lost',
  'ladkhad*, ladkhar*, larkhar*, ladakhad*, ladkad*, latpat*, tutla*, atak*, aspasht',
  'tadabad*, tadbad*, mudda*, muddam*, padipo*, aspasht*, tatar*',
);

export const SPEECH_LOSS = defineConcept(
  'slurring, slurred',
  `bola ${NAHI} ja*, bolna|boli|bolti band`,
);
export const CLEAR = defineConcept(
  'clear*, coming, making sense, understand*',
  'saaf, samajh, samaj, nikal*',
  'spasht*, ardham, artham',
);

export const WEAK = defineConcept(
  'weak*, dragging, floppy, no grip, numb, numbness, limp, dead, useless, lifeless, hanging, no strength|power|sensation|feeling, lost|loss strength|power|sensation|feeling|control',
  `kamzor*, sunn, sunnpan, bejaan, dheela, latak*, jhool*, jaan|taakat ${NAHI}`,
  'balaheen*, timmir*, chachu*, chachchub*, moddu*, padipo*, balam|sparsha|pattu ledu',
);

export const MOVE = defineConcept(
  'move, moves, moving, movement*, lift*, raise, raising, working, kick*',
  'haath pair chal, haath chal, hil, hila*, hilt*, hildul*, uth, utha, kaam, harkat, halchal',
  'cheyi|kaalu|chetulu|kaallu aadat*|aadad*|aadal*, kadal*, kadap*, kadil*, kadul*, kadl*, kadup*, ettal*, ettat*, leva*, lepal*, pani che*, paniche*, chalanam*',
);

export const SEE = defineConcept(
  'see, vision, sight',
  'dikh*, nazar',
  'kanipinch*, kanabad*, kanapad*, choopu',
);
export const VISION_LOSS = defineConcept(
  'blind, lost|loss vision|sight|eyesight, lost|loss * vision|sight|eyesight, double vision, vision gone|loss|lost',
  'dikhna|dikhai band, dikhai dena band, roshni chali',
  'choopu po*',
);
export const HEADACHE = defineConcept(
  'headache~, head ache|pain',
  'sirdard, sardard, sir|sar dard, sir|sar me|mein * dard',
  'talanoppi*, tala noppi*',
);
export const WORST_EVER = defineConcept(
  'worst, thunderclap, explod*',
  'sabse tez|bura|bhayankar',
  'ennadu|eppudu lenanta',
);

export const UNCONSCIOUS = defineConcept(
  `unconscious~, unconcious~, unconsious~, uncons*, unconc*, un conscious~, ankonshas~, ankanshiyas~, unresponsive~, non responsive, senseless, lifeless, motionless,
   fainted, fainting, faints, faint ho|ay*|aipo*|aindi, feinted, collapsed~, collapse, collapsing, kolaps, passed|passing|blacked|knocked out, coma, koma, komalo*`,
  'behosh*, behos~, bihosh*, be hosh*, achet, besudh, moorchit, gash kha*',
  'kuppakool*, kuppa kooli*, koolabad*, apasmarak*, sommasill*, somma sill*',
);

export const CONSCIOUSNESS = defineConcept(
  'conscious*, concious*, consious*, consciousness~, senses',
  'hosh, sudh, chetna',
  'spruh*, sprh*, sphruh*, spriha*, sruha*, spuha*, spraha*, sprua*, telivi, telivilo*, soyi',
);
export const LOST = defineConcept(
  'lost, losing, loosing, loss, loses, out of',
  'kho, khoya, khoye, khone, gawa*, chala gaya',
  'tappi*, tappaa*, tapput*, kolpo*, poyi, poindi',
);

export const WAKE = defineConcept(
  'wake, wakes, waking, woke, woken, wakeup, awake*, rouse, roused, rousable, arousable, getting up',
  'uth, uthe, uthi, jaag, jaage, jaagi, jaaga',
  'leva*, levt*, lesta*, lechi, legat*, legad*, legav*, melko*, meluko*, melakuva*, melukuva*',
);

export const RESPOND = defineConcept(
  'respon*, responding~, react*, rispon*, respaand',
  'jawab, hil dul, pratikriya, harkat',
  'medalat*, medalad*, spandin*, spandan*, palak*, paluk*, palk*, uluku*, chalanam*',
);
export const OPEN = defineConcept(
  'open*',
  'khol*, khul*',
  'terust*, terav*, teruv*, teruch*, terv*, terich*',
);
export const RECOGNISE = defineConcept(
  'recogni*, know where|who he|she|we|i, know his|her name|own, making sense, making any sense',
  'pehchan*, pahchan*, pehechan*, pahachan*',
  'gurtupat*, gurtu pat*, gurtinch*',
);

export const CONFUSED = defineConcept(
  'confus*, drowsy, kanfyu*',
  'uljhan, bhram*, ajeeb',
  'ayomay*, gandaragol*, tikamak*',
);
export const DELIRIOUS = defineConcept(
  'disorient*, deliri*, talking|speaking nonsense|irrelevant*|gibberish|incoherent*, hard|difficult to wake|rouse',
  'behki|bahki|behaki baat*, ulti seedhi baat*, ulta seedha bol*, anap shanap, badbada*',
  'pichi|pichiga|edhedho|ededo|emito maat*, sambandham lekunda|leni maat*',
);

export const DIZZY = defineConcept(
  'dizz*, gidd*',
  'chakkar*',
  'kallu tirig*, kallutirig*, tala tirig*',
);

export const SEIZURE = defineConcept(
  `seizure~, seizures~, siezure*, seizing, seezar, convuls*, convulsion~, fits, fitting, a|another|epileptic|had|having|got|getting fit, fit aa|aaya|aayi|aaye|vach*|vast*|och*|ost*|came|pada|padi,
   epilep* attack*|episode, is|started frothing|foaming|jerking, jerking|shaking|twitching all over and|with, jerky|jerking movements`,
  'mirgi, mirgee, mrigi, daura, daure, dauraa, jhatke, jhatka aa*, daanti lag*|bandh*',
  'moorcha*, moorchal*, phitsu',
);
export const FOAM = defineConcept(
  'foam*, froth*',
  'jhaag, fen',
  'nurug*, nurag*, nurg*',
);
export const JERKING = defineConcept(
  'jerk*, thrash*, shaking violently|uncontroll*, violently shaking, rigid, went|gone|became stiff',
  'akad gaya|gayi|gaye|gae|raha|rahe|gya, ainth gaya|gayi|gaye|gae|raha|rahe, jhatak*',
  'kottukun*, gilagila*, bigusukup*, bigisip*',
);
export const ROLLED_UP = defineConcept(
  'roll*',
  'palat*, ulat*, upar chadh*|ho',
  'teles*, telav*, teley*, paiki',
);

/** An everyday reason for not speaking, answering, waking or getting up. */
export const EVERYDAY_REASON = defineConcept(
  `english, hindi, telugu, tamil, urdu, language, phone, calls, to call, message*, whatsapp, email, bell, doorbell, app, lab, otp, support, treatment,
   antibiotic*, to medicine*|tablet*|paracetamol, up early|before|until|till, wake early, alarm, hoarse, sore, deaf, hearing, loudly, loud, office, meeting, shy`,
  'angrezi, inglish, bhasha, fon, ghanti, jaldi uth*|nahi|nhi, baje se|ke pehle|pahle, baje tak, gala baith*|kharab, kharash, ooncha',
  'ingleesh, tondaraga lev*, twaraga lev*, poddunne, bongur*, vinapad*, vinipinch*',
);

/** A reason for not moving that is not nerve damage. */
export const JOINT_TROUBLE = defineConcept(
  'vein*, polio, knee*, back pain, shoulder, arthritis, sprain*, joint*, stiff*, gym, vaccin*, spondyl*',
  'nas, ghutn*, kamar, kandh*, gathiya, moch, jodo*',
  'mokaal*, nadum*, bhujam*, keellu, keella, benik*, benuk*',
);

export const FEAR_OF_NEEDLES = defineConcept(
  'sight of, seeing blood|needle*, sees blood|needle*, tends to, afraid|scared|fear of needle*',
  'sui|khoon|injection dekh*',
  'soodi|raktam choos*|choost*',
);

export const GONE_LIMP = defineConcept(
  'went|gone limp|dead',
  'bejaan',
  'chachu*, padipoyi*, padipoindi, padipoyaayi',
);

export const SENSATION = defineConcept(
  'feel left|right|one, feel his|her|my left|right|arm*|leg|legs|face',
);
