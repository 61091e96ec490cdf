import {isOutsideRange, type ResultFlag} from './judge';

interface FlaggedResult {
  flag: ResultFlag;
  isCritical: boolean;
}

function getPriority({flag, isCritical}: FlaggedResult): number {
  return [
    isCritical,
    isOutsideRange(flag),
    flag === 'not_judged',
    true,
  ].indexOf(true);
}

/** Orders results as critical, outside range, not judged, in range, and otherwise as given. */
export function sortByPriority<Result extends FlaggedResult>(
  results: readonly Result[],
): Result[] {
  return [...results].sort(
    (first, second) => getPriority(first) - getPriority(second),
  );
}

/** Chooses up to `count` results for a glance. One that was not judged says least, so it comes last. */
export function selectKeyResults<Result extends FlaggedResult>(
  results: readonly Result[],
  count: number,
): Result[] {
  const isUninformative = ({flag, isCritical}: Result): boolean =>
    flag === 'not_judged' && !isCritical;
  return [
    ...sortByPriority(results.filter(result => !isUninformative(result))),
    ...results.filter(isUninformative),
  ].slice(0, count);
}
