import {toPhoneticKey} from './toPhoneticKey';

/** A run of tokens; both indexes are inclusive. */
export interface Span {
  start: number;
  end: number;
}

/** The phrases that express one idea, such as "chest" or "swollen". */
export interface Concept {
  /** `keyText` is the text's phonetic keys, joined by single spaces. */
  findSpans(keyText: string): Span[];
}

/** Lists patterns for `key` with one letter, other than the first, added, dropped, changed or swapped. */
function listTypoPatterns(key: string): string[] {
  return [...key.slice(1)].flatMap((letter, offset) => {
    const head = key.slice(0, offset + 1);
    const tail = key.slice(offset + 2);
    return [
      `${head}(?:\\w?|\\w${letter}|${letter}\\w)${tail}`,
      head + tail.charAt(0) + letter + tail.slice(1),
    ];
  });
}

function compileTerm(term: string): string {
  if (term.endsWith('~')) {
    return listTypoPatterns(toPhoneticKey(term.slice(0, -1))).join('|');
  }
  return term
    .replace(/[^*#]+/g, toPhoneticKey)
    .replace(/\*/g, '\\w*')
    .replace(/#/g, '\\d');
}

function compilePhrases(phraseList: string): RegExp {
  const patterns = phraseList
    .split(',')
    .map(phrase => phrase.trim().split(/\s+/))
    .sort((first, second) => second.length - first.length)
    .map(words =>
      words
        .map(word => `(?:${word.split('|').map(compileTerm).join('|')})`)
        .join(' '),
    );
  return new RegExp(` (?:${patterns.join('|')})(?= )`, 'g');
}

function countSpaces(text: string): number {
  return text.split(' ').length - 1;
}

/**
 * Defines a concept from comma-separated phrases, by convention one list per language.
 * Hindi and Telugu are romanised; the phonetic key makes each entry match its own script too.
 *
 * | Syntax         | Matches                           |
 * | -------------- | --------------------------------- |
 * | `left arm|leg` | "left arm" and "left leg"         |
 * | `gunde*`       | any ending (`*noppi`: any start)  |
 * | `seizure~`     | the word with at most one typo    |
 * | `8#`           | 80 to 89                          |
 */
export function defineConcept(...phraseLists: string[]): Concept {
  // Compiled on first use, to keep the work out of the app's start-up.
  let pattern: RegExp | undefined;
  return {
    findSpans(keyText) {
      pattern ??= compilePhrases(phraseLists.join(','));
      const paddedText = ` ${keyText} `;
      return [...paddedText.matchAll(pattern)].map(match => {
        const start = countSpaces(paddedText.slice(0, match.index));
        return {start, end: start + countSpaces(match[0]) - 1};
      });
    },
  };
}

export function listIndexes({start, end}: Span): number[] {
  return Array.from({length: end - start + 1}, (_, offset) => start + offset);
}

/** Returns the index of every token that is part of a phrase of `concept`. */
export function findIndexes(concept: Concept, keyText: string): Set<number> {
  return new Set(concept.findSpans(keyText).flatMap(listIndexes));
}
