import type {DangerSign} from '../dangerSigns';
import * as body from './data/body';
import * as brain from './data/brain';
import * as chest from './data/heartAndBreathing';
import * as injury from './data/injuries';
import * as birth from './data/motherAndBaby';
import {
  DIFFICULTY,
  FALL,
  LONG_AGO,
  LONG_STANDING,
  MEDICAL_HISTORY,
  MILD,
  ONGOING,
  SEVERE,
  STOP,
  SUDDEN,
} from './data/qualifiers';
import {CARRY_ON, LIVE, SELF_HARM, WISH} from './data/selfHarm';
import {
  anyOf,
  given,
  inBodyPart,
  lacking,
  near,
  unless,
  unlessNear,
  type Pattern,
} from './patterns';

/** Matches a named condition as an event ("having a stroke"), not as history ("stroke risk"). */
function asEvent(condition: Pattern): Pattern {
  return anyOf(
    unlessNear(
      anyOf(LONG_AGO, LONG_STANDING),
      unlessNear(MEDICAL_HISTORY, condition, 1),
      4,
    ),
    near(condition, ONGOING, 1),
  );
}

/** Matches `pattern` unless `explanation` accounts for it. Nothing accounts for a sudden onset. */
function unexplained(explanation: Pattern, pattern: Pattern): Pattern {
  return anyOf(unlessNear(explanation, pattern, 4), given(SUDDEN, pattern));
}

const leftArmPain = near(body.LEFT_ARM, anyOf(chest.PAIN, chest.PRESSURE));
const weakness = anyOf(brain.WEAK, lacking(brain.MOVE));
const bloodLoss = anyOf(injury.BLEEDING, near(injury.BLOOD, injury.FLOWING, 3));
const bloodOrBleeding = anyOf(injury.BLOOD, injury.BLEEDING);
const baby = anyOf(birth.BABY, given(birth.TELUGU_VERB, birth.TELUGU_BABY));
const seizure = anyOf(
  asEvent(brain.SEIZURE),
  near(anyOf(body.FACE, body.MOUTH), brain.FOAM),
  unlessNear(
    brain.JOINT_TROUBLE,
    near(anyOf(body.BODY, body.LIMB), brain.JERKING),
  ),
  near(body.EYES, brain.ROLLED_UP, 2),
);

export const DANGER_RULES: Record<DangerSign, Pattern> = {
  chest_pain: anyOf(
    asEvent(chest.HEART_ATTACK),
    inBodyPart(body.CHEST, anyOf(chest.PAIN, chest.PRESSURE)),
    given(
      anyOf(chest.SWEAT, body.LEFT_ARM, body.JAW),
      near(body.CHEST, anyOf(chest.BURNING, DIFFICULTY)),
    ),
    given(anyOf(chest.SWEAT, body.CHEST, body.JAW), leftArmPain),
    near(anyOf(chest.HEART, chest.PULSE), STOP, 1),
    lacking(chest.PULSE),
  ),

  stroke: anyOf(
    asEvent(brain.STROKE),
    lacking(brain.SENSATION),
    inBodyPart(body.FACE, brain.DROOPING),
    unexplained(
      anyOf(brain.EVERYDAY_REASON, LONG_STANDING),
      anyOf(
        brain.SPEECH_LOSS,
        lacking(brain.SPEECH),
        near(brain.SPEECH, anyOf(brain.SLURRED, lacking(brain.CLEAR)), 3),
        unless(body.THROAT, near(brain.SPEECH, DIFFICULTY, 2)),
      ),
    ),
    unexplained(
      anyOf(brain.JOINT_TROUBLE, LONG_STANDING, MILD),
      anyOf(
        near(body.ONE_SIDE, weakness),
        near(body.LIMB, anyOf(lacking(brain.MOVE), brain.GONE_LIMP), 3),
      ),
    ),
    near(
      SUDDEN,
      anyOf(
        near(anyOf(body.LIMB, body.FACE), weakness),
        brain.VISION_LOSS,
        lacking(brain.SEE),
      ),
    ),
    near(brain.HEADACHE, anyOf(brain.WORST_EVER, near(SUDDEN, SEVERE))),
  ),

  breathing: anyOf(
    chest.SUFFOCATING,
    unlessNear(chest.THROUGH_NOSE, lacking(chest.BREATH), 2),
    unexplained(
      chest.EXERTION,
      anyOf(
        chest.BREATHLESS,
        near(chest.BREATH, DIFFICULTY, 4),
        near(chest.BREATH, anyOf(chest.LABOURED, STOP), 2),
      ),
    ),
    inBodyPart(body.THROAT, chest.STUCK),
    unlessNear(anyOf(body.LIMB, injury.BRUISE), chest.TURNED_BLUE),
    near(anyOf(body.LIPS_OR_TONGUE, body.FACE, body.BODY), chest.BLUE, 3),
    near(chest.OXYGEN, chest.LOW_READING, 3),
    near(chest.INHALER, lacking(chest.HELPING)),
  ),

  unconscious: anyOf(
    unlessNear(brain.FEAR_OF_NEEDLES, brain.UNCONSCIOUS),
    lacking(brain.CONSCIOUSNESS),
    near(brain.CONSCIOUSNESS, brain.LOST, 2),
    unexplained(
      anyOf(
        brain.EVERYDAY_REASON,
        brain.JOINT_TROUBLE,
        body.LIMB,
        LONG_STANDING,
      ),
      anyOf(
        lacking(brain.WAKE),
        lacking(brain.RESPOND),
        lacking(brain.RECOGNISE),
      ),
    ),
    near(anyOf(brain.DIZZY, SUDDEN), FALL, 3),
    near(body.EYES, lacking(brain.OPEN), 3),
    near(SUDDEN, brain.CONFUSED),
    brain.DELIRIOUS,
  ),

  seizure,

  bleeding: anyOf(
    injury.HAEMORRHAGE,
    unlessNear(
      anyOf(MILD, injury.MINOR_BLEEDING_SITE),
      near(bloodOrBleeding, injury.STREAMING, 2),
    ),
    near(bloodOrBleeding, injury.GUSHING),
    given(bloodOrBleeding, lacking(STOP)),
    near(injury.BLOOD, injury.VOMIT_OR_COUGH, 3),
    near(body.HEAD, bloodOrBleeding, 3),
    unexplained(
      anyOf(injury.MINOR_BLEEDING_SITE, injury.PERIOD),
      near(bloodLoss, SEVERE, 3),
    ),
  ),

  allergic_reaction: anyOf(
    asEvent(injury.ANAPHYLAXIS),
    unexplained(MILD, inBodyPart(body.LIPS_OR_TONGUE, injury.SWOLLEN)),
    unless(
      injury.THROAT_INFECTION,
      unlessNear(MILD, inBodyPart(body.THROAT, injury.SWOLLEN)),
    ),
    given(
      anyOf(SUDDEN, injury.ALLERGY_TRIGGER),
      inBodyPart(anyOf(body.FACE, body.THROAT), injury.SWOLLEN),
    ),
    given(injury.ALLERGY_TRIGGER, inBodyPart(body.THROAT, chest.PRESSURE)),
  ),

  injury: anyOf(
    asEvent(injury.SERIOUS_INJURY),
    near(injury.VEHICLE, anyOf(injury.COLLISION, FALL), 3),
    near(FALL, injury.HEIGHT, 4),
    given(FALL, lacking(injury.STAND)),
    unlessNear(
      MILD,
      anyOf(
        near(body.HEAD, injury.WOUND, 3),
        near(injury.WOUND, SEVERE, 1),
        near(anyOf(body.BONE, body.LIMB, injury.FINGER), injury.BROKEN, 3),
        near(
          injury.BURN,
          anyOf(
            SEVERE,
            body.BODY,
            body.FACE,
            injury.SCALDING_LIQUID,
            injury.FIRE,
            baby,
          ),
        ),
        near(injury.SCALDING_LIQUID, injury.SPILLED, 4),
      ),
      2,
    ),
  ),

  poisoning: anyOf(
    injury.POISONED,
    given(
      birth.CHILD,
      given(injury.BY_MISTAKE, near(injury.MEDICINE, injury.SWALLOWED)),
    ),
    near(injury.POISON, anyOf(injury.SWALLOW, injury.SWALLOWED)),
    unlessNear(
      injury.ROUTINE,
      near(near(injury.MEDICINE, injury.TOO_MANY, 3), injury.SWALLOWED),
    ),
  ),

  snakebite: anyOf(
    injury.FANG_MARK,
    unless(lacking(injury.BITE), given(injury.SNAKE, injury.BITE)),
  ),

  pregnancy: anyOf(
    birth.IN_LABOUR,
    given(
      birth.PREGNANT,
      anyOf(
        unlessNear(injury.MINOR_BLEEDING_SITE, bloodLoss),
        birth.SPOTTING,
        given(brain.HEADACHE, birth.BLURRED_VISION),
        seizure,
        near(inBodyPart(birth.ABDOMEN, chest.PAIN), SEVERE),
        lacking(brain.MOVE),
        near(brain.MOVE, STOP, 1),
      ),
    ),
  ),

  infant: given(
    baby,
    anyOf(
      birth.FLOPPY,
      chest.BLUE,
      lacking(birth.FEED),
      near(birth.MILK, anyOf(lacking(birth.DRINK), birth.GAVE_UP), 3),
      lacking(brain.MOVE),
    ),
  ),

  self_harm: anyOf(SELF_HARM, lacking(CARRY_ON), near(LIVE, lacking(WISH), 3)),
};
