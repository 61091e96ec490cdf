import fc from 'fast-check';

const SAMPLE_COUNT = 997;

export type PickItem = <T>(items: readonly T[]) => T;

/** Returns a function that picks items in a sequence determined by `seed`. */
export function createPicker(seed: number): PickItem {
  const samples = fc.sample(fc.nat(), {
    seed,
    numRuns: SAMPLE_COUNT,
    unbiased: true,
  });
  let sampleIndex = 0;
  return items => items[samples[sampleIndex++ % SAMPLE_COUNT] % items.length];
}
