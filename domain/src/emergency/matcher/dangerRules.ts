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
  matchAny,
  requireContext,
  matchInBodyPart,
  matchNegated,
  matchNear,
  excludeContext,
  excludeNear,
  type Pattern,
} from './patterns';

/** Matches a named condition as an event ("having a stroke"), not as history ("stroke risk"). */
function matchEvent(condition: Pattern): Pattern {
  return matchAny(
    excludeNear(
      matchAny(LONG_AGO, LONG_STANDING),
      excludeNear(MEDICAL_HISTORY, condition, 1),
      4,
    ),
    matchNear(condition, ONGOING, 1),
  );
}

/** Matches `pattern` unless `explanation` accounts for it. Nothing accounts for a sudden onset. */
function excludeExplained(explanation: Pattern, pattern: Pattern): Pattern {
  return matchAny(
    excludeNear(explanation, pattern, 4),
    requireContext(SUDDEN, pattern),
  );
}

const leftArmPain = matchNear(
  body.LEFT_ARM,
  matchAny(chest.PAIN, chest.PRESSURE),
);
const weakness = matchAny(brain.WEAK, matchNegated(brain.MOVE));
const bloodLoss = matchAny(
  injury.BLEEDING,
  matchNear(injury.BLOOD, injury.FLOWING, 3),
);
const bloodOrBleeding = matchAny(injury.BLOOD, injury.BLEEDING);
const baby = matchAny(
  birth.BABY,
  requireContext(birth.TELUGU_VERB, birth.TELUGU_BABY),
);
const seizure = matchAny(
  matchEvent(brain.SEIZURE),
  matchNear(matchAny(body.FACE, body.MOUTH), brain.FOAM),
  excludeNear(
    brain.JOINT_TROUBLE,
    matchNear(matchAny(body.BODY, body.LIMB), brain.JERKING),
  ),
  matchNear(body.EYES, brain.ROLLED_UP, 2),
);

export const DANGER_RULES: Record<DangerSign, Pattern> = {
  chest_pain: matchAny(
    matchEvent(chest.HEART_ATTACK),
    matchInBodyPart(body.CHEST, matchAny(chest.PAIN, chest.PRESSURE)),
    requireContext(
      matchAny(chest.SWEAT, body.LEFT_ARM, body.JAW),
      matchNear(body.CHEST, matchAny(chest.BURNING, DIFFICULTY)),
    ),
    requireContext(matchAny(chest.SWEAT, body.CHEST, body.JAW), leftArmPain),
    matchNear(matchAny(chest.HEART, chest.PULSE), STOP, 1),
    matchNegated(chest.PULSE),
  ),

  stroke: matchAny(
    matchEvent(brain.STROKE),
    matchNegated(brain.SENSATION),
    matchInBodyPart(body.FACE, brain.DROOPING),
    excludeExplained(
      matchAny(brain.EVERYDAY_REASON, LONG_STANDING),
      matchAny(
        brain.SPEECH_LOSS,
        matchNegated(brain.SPEECH),
        matchNear(
          brain.SPEECH,
          matchAny(brain.SLURRED, matchNegated(brain.CLEAR)),
          3,
        ),
        excludeContext(body.THROAT, matchNear(brain.SPEECH, DIFFICULTY, 2)),
      ),
    ),
    excludeExplained(
      matchAny(brain.JOINT_TROUBLE, LONG_STANDING, MILD),
      matchAny(
        matchNear(body.ONE_SIDE, weakness),
        matchNear(
          body.LIMB,
          matchAny(matchNegated(brain.MOVE), brain.GONE_LIMP),
          3,
        ),
      ),
    ),
    matchNear(
      SUDDEN,
      matchAny(
        matchNear(matchAny(body.LIMB, body.FACE), weakness),
        brain.VISION_LOSS,
        matchNegated(brain.SEE),
      ),
    ),
    matchNear(
      brain.HEADACHE,
      matchAny(brain.WORST_EVER, matchNear(SUDDEN, SEVERE)),
    ),
  ),

  breathing: matchAny(
    chest.SUFFOCATING,
    excludeNear(chest.THROUGH_NOSE, matchNegated(chest.BREATH), 2),
    excludeExplained(
      chest.EXERTION,
      matchAny(
        chest.BREATHLESS,
        matchNear(chest.BREATH, DIFFICULTY, 4),
        matchNear(chest.BREATH, matchAny(chest.LABOURED, STOP), 2),
      ),
    ),
    matchInBodyPart(body.THROAT, chest.STUCK),
    excludeNear(matchAny(body.LIMB, injury.BRUISE), chest.TURNED_BLUE),
    matchNear(
      matchAny(body.LIPS_OR_TONGUE, body.FACE, body.BODY),
      chest.BLUE,
      3,
    ),
    matchNear(chest.OXYGEN, chest.LOW_READING, 3),
    matchNear(chest.INHALER, matchNegated(chest.HELPING)),
  ),

  unconscious: matchAny(
    excludeNear(brain.FEAR_OF_NEEDLES, brain.UNCONSCIOUS),
    matchNegated(brain.CONSCIOUSNESS),
    matchNear(brain.CONSCIOUSNESS, brain.LOST, 2),
    excludeExplained(
      matchAny(
        brain.EVERYDAY_REASON,
        brain.JOINT_TROUBLE,
        body.LIMB,
        LONG_STANDING,
      ),
      matchAny(
        matchNegated(brain.WAKE),
        matchNegated(brain.RESPOND),
        matchNegated(brain.RECOGNISE),
      ),
    ),
    matchNear(matchAny(brain.DIZZY, SUDDEN), FALL, 3),
    matchNear(body.EYES, matchNegated(brain.OPEN), 3),
    matchNear(SUDDEN, brain.CONFUSED),
    brain.DELIRIOUS,
  ),

  seizure,

  bleeding: matchAny(
    injury.HAEMORRHAGE,
    excludeNear(
      matchAny(MILD, injury.MINOR_BLEEDING_SITE),
      matchNear(bloodOrBleeding, injury.STREAMING, 2),
    ),
    matchNear(bloodOrBleeding, injury.GUSHING),
    requireContext(bloodOrBleeding, matchNegated(STOP)),
    matchNear(injury.BLOOD, injury.VOMIT_OR_COUGH, 3),
    matchNear(body.HEAD, bloodOrBleeding, 3),
    excludeExplained(
      matchAny(injury.MINOR_BLEEDING_SITE, injury.PERIOD),
      matchNear(bloodLoss, SEVERE, 3),
    ),
  ),

  allergic_reaction: matchAny(
    matchEvent(injury.ANAPHYLAXIS),
    excludeExplained(
      MILD,
      matchInBodyPart(body.LIPS_OR_TONGUE, injury.SWOLLEN),
    ),
    excludeContext(
      injury.THROAT_INFECTION,
      excludeNear(MILD, matchInBodyPart(body.THROAT, injury.SWOLLEN)),
    ),
    requireContext(
      matchAny(SUDDEN, injury.ALLERGY_TRIGGER),
      matchInBodyPart(matchAny(body.FACE, body.THROAT), injury.SWOLLEN),
    ),
    requireContext(
      injury.ALLERGY_TRIGGER,
      matchInBodyPart(body.THROAT, chest.PRESSURE),
    ),
  ),

  injury: matchAny(
    matchEvent(injury.SERIOUS_INJURY),
    matchNear(injury.VEHICLE, matchAny(injury.COLLISION, FALL), 3),
    matchNear(FALL, injury.HEIGHT, 4),
    requireContext(FALL, matchNegated(injury.STAND)),
    excludeNear(
      MILD,
      matchAny(
        matchNear(body.HEAD, injury.WOUND, 3),
        matchNear(injury.WOUND, SEVERE, 1),
        matchNear(
          matchAny(body.BONE, body.LIMB, injury.FINGER),
          injury.BROKEN,
          3,
        ),
        matchNear(
          injury.BURN,
          matchAny(
            SEVERE,
            body.BODY,
            body.FACE,
            injury.SCALDING_LIQUID,
            injury.FIRE,
            baby,
          ),
        ),
        matchNear(injury.SCALDING_LIQUID, injury.SPILLED, 4),
      ),
      2,
    ),
  ),

  poisoning: matchAny(
    injury.POISONED,
    requireContext(
      birth.CHILD,
      requireContext(
        injury.BY_MISTAKE,
        matchNear(injury.MEDICINE, injury.SWALLOWED),
      ),
    ),
    matchNear(injury.POISON, matchAny(injury.SWALLOW, injury.SWALLOWED)),
    excludeNear(
      injury.ROUTINE,
      matchNear(
        matchNear(injury.MEDICINE, injury.TOO_MANY, 3),
        injury.SWALLOWED,
      ),
    ),
  ),

  snakebite: matchAny(
    injury.FANG_MARK,
    excludeContext(
      matchNegated(injury.BITE),
      requireContext(injury.SNAKE, injury.BITE),
    ),
  ),

  pregnancy: matchAny(
    birth.IN_LABOUR,
    requireContext(
      birth.PREGNANT,
      matchAny(
        excludeNear(injury.MINOR_BLEEDING_SITE, bloodLoss),
        birth.SPOTTING,
        requireContext(brain.HEADACHE, birth.BLURRED_VISION),
        seizure,
        matchNear(matchInBodyPart(birth.ABDOMEN, chest.PAIN), SEVERE),
        matchNegated(brain.MOVE),
        matchNear(brain.MOVE, STOP, 1),
      ),
    ),
  ),

  infant: requireContext(
    baby,
    matchAny(
      birth.FLOPPY,
      chest.BLUE,
      matchNegated(birth.FEED),
      matchNear(
        birth.MILK,
        matchAny(matchNegated(birth.DRINK), birth.GAVE_UP),
        3,
      ),
      matchNegated(brain.MOVE),
    ),
  ),

  self_harm: matchAny(
    SELF_HARM,
    matchNegated(CARRY_ON),
    matchNear(LIVE, matchNegated(WISH), 3),
  ),
};
