/** Returns a group that matches any of the whitespace-separated patterns in `alternatives`. */
export function createAlternation(alternatives: string): string {
  const longestFirst = alternatives
    .trim()
    .split(/\s+/)
    .sort((a, b) => b.length - a.length);
  return `(?:${longestFirst.join('|')})`;
}

/** Returns a case-insensitive test of whether a whole string matches `pattern`. */
export function createMatcher(pattern: string): (text: string) => boolean {
  const expression = new RegExp(`^(?:${pattern})$`, 'i');
  return text => expression.test(text);
}

export function getWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
}

/** Returns a test of whether a string has words, all of which match a pattern in `vocabulary`. */
export function createVocabularyMatcher(
  vocabulary: string,
): (text: string) => boolean {
  const isKnownWord = createMatcher(createAlternation(vocabulary));
  return text => {
    const words = getWords(text);
    return words.length > 0 && words.every(isKnownWord);
  };
}

export function removeBrackets(text: string): string {
  return text.replace(/^[([]\s?([^()]*?)\s?[)\]]$/, '$1');
}
