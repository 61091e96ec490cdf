import {createAlternation, createMatcher} from './patterns';

// Case-insensitive matching treats the micro sign and Greek mu as the same letter.
const AMOUNT = createAlternation(String.raw`
  [kmµunpf]?gms? [kmµunpf]?g mgs mcg grams? [mµunp]?mol(?:es?)? m?eq m?osm(?:ol)?
  [kmµu]?i\.?u\.? (?:micro|milli|nano|pico)\s?(?:g(?:ram|m)?s?|mol(?:es?)?|iu|eq) [kmµuare]?u units? [gma]pl cfu copies ml mm
  cells? [rw]bcs? thou(?:sands?)?\.? th k m mill?(?:ions?)?\.? la(?:kh|c)s?
`);
const DENOMINATOR = createAlternation(String.raw`
  [dmµuf]?l mcl lit(?:re|er)? ltr micro\s?l c(?:u|ubic)?\.?\s?mm\.? mm\^?[3³] [mk]?gm? m?mol
  (?:1st|first|1|24)?\s?h(?:ou)?rs?\.? (?:24\s?)?h min day sec [hl]\.?p\.?f\.?
  1\.73\s?(?:m\^?[2²]|sq\.?\s?m\.?) 100\s?(?:ml|wbcs?)
`);
const STANDALONE_UNIT = createAlternation(String.raw`
  (?:[mµu]?gm?s?|mcg|vol)?\s?% fl pg picograms? femtolit(?:re|er)s? percent sec(?:ond)?s?\.? min(?:ute)?s?\.? ratio index ml mm\s?hg
  c(?:u)?\.?\s?mm mm(?:\s(?:at|in))?\s(?:1st|first|1)\s?h(?:ou)?r\.? mm l/l s/co coi tit(?:re|er) [hl]pf [µu]m[3³]
`);
const POWER_OF_TEN = String.raw`(?:[x×*]\s?)?(?:10\s?(?:[\^*e~]\s?\d{1,2}|[⁰¹²³⁴-⁹]{1,2})|10[369](?=\s?/)|1000(?=\s?/))`;
const QUOTIENT = String.raw`(?:${POWER_OF_TEN}\s?)?(?:${AMOUNT}(?:\scells)?\s?)?(?:/|per\s)\s?${DENOMINATOR}(?:\s?/\s?${DENOMINATOR})?(?:\s(?:feu|creat(?:inine)?))?`;

const ANY_AMOUNT_PER_VOLUME = '[a-zµ]{2,10}/[dmµu]?l';

export const UNIT = `(?:${QUOTIENT}|${ANY_AMOUNT_PER_VOLUME}|${STANDALONE_UNIT})`;

export const isKnownUnit = createMatcher(UNIT);

/** Accepts an unlisted unit, for text that is already known to be in the unit column. */
export function isPlausibleUnit(text: string): boolean {
  return (
    isKnownUnit(text) ||
    (/^\S{1,20}(?: \S{1,10}){0,2}$/.test(text) &&
      /[/%^]|^\p{L}{1,5}\.?$/u.test(text))
  );
}
