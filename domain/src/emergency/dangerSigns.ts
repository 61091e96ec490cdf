export const DANGER_SIGNS = [
  'chest_pain',
  'stroke',
  'breathing',
  'unconscious',
  'seizure',
  'bleeding',
  'allergic_reaction',
  'injury',
  'poisoning',
  'snakebite',
  'pregnancy',
  'infant',
  'self_harm',
] as const;

export type DangerSign = (typeof DANGER_SIGNS)[number];
