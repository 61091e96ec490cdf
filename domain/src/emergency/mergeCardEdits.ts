import type {EmergencyCardInput} from '../contract/emergency';

type CardField = keyof EmergencyCardInput;

/**
 * Applies the changes from `base` to `edited` on top of `latest`, which someone else saved.
 * Where both changed the conditions or allergies, both sets of entries are kept.
 */
export function mergeCardEdits(
  base: EmergencyCardInput,
  edited: EmergencyCardInput,
  latest: EmergencyCardInput,
): EmergencyCardInput {
  const isEqual = (first: unknown, second: unknown): boolean =>
    JSON.stringify(first) === JSON.stringify(second);
  const changes = Object.entries(edited).filter(
    ([field, value]) => !isEqual(value, base[field as CardField]),
  );
  const merged: EmergencyCardInput = {
    ...latest,
    ...Object.fromEntries(changes),
  };
  const hasConflict = (field: CardField): boolean =>
    !isEqual(latest[field], base[field]) &&
    !isEqual(latest[field], merged[field]);

  if (hasConflict('conditions')) {
    merged.conditions = [
      ...new Set([...latest.conditions, ...edited.conditions]),
    ];
  }
  if (hasConflict('allergies')) {
    merged.allergies = [...new Set([...latest.allergies, ...edited.allergies])];
  }
  for (const field of ['otherConditions', 'otherAllergies'] as const) {
    if (hasConflict(field)) {
      merged[field] = [latest[field], edited[field]].filter(Boolean).join(', ');
    }
  }
  return merged;
}
