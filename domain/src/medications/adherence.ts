import type {AdherenceDay} from '../contract/medications';

export const ADHERENCE_DAY_COUNT = 30;

export function countDoses(days: AdherenceDay[]): {
  takenCount: number;
  totalCount: number;
} {
  return {
    takenCount: days.reduce((sum, day) => sum + day.taken, 0),
    totalCount: days.reduce(
      (sum, day) => sum + day.taken + day.skipped + day.missed,
      0,
    ),
  };
}

/** Returns taken ÷ (taken + skipped + missed) × 100, rounded, or null without doses. */
export function calculateAdherence(days: AdherenceDay[]): number | null {
  const {takenCount, totalCount} = countDoses(days);
  return totalCount === 0 ? null : Math.round((takenCount * 100) / totalCount);
}
