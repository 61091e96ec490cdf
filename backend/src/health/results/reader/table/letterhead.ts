import {joinText} from '../layout/geometry';
import type {Line} from '../layout/lines';

function getLineKey(line: Line): string {
  return `${Math.round(line[0]?.baseline ?? 0)} ${joinText(line)}`;
}

/** Returns the `lines` below the last one that repeats a line of `letterhead` in the same position. */
export function removeLetterhead(lines: Line[], letterhead: Line[]): Line[] {
  const keys = new Set(letterhead.map(getLineKey));
  return lines.slice(
    lines.findLastIndex(line => keys.has(getLineKey(line))) + 1,
  );
}
