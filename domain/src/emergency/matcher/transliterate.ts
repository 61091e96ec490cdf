function parseTable(entries: string): Record<string, string> {
  return Object.fromEntries(
    entries
      .trim()
      .split(/\s+/)
      .map(entry => [entry.charAt(0), entry.slice(2)]),
  );
}

const LATIN_LETTERS = parseTable(`
  क=k ख=kh ग=g घ=gh ङ=n च=ch छ=ch ज=j झ=jh ञ=n ट=t ठ=th ड=d ढ=dh ण=n
  त=t थ=th द=d ध=dh न=n प=p फ=f ब=b भ=bh म=m य=y र=r ऱ=r ल=l ळ=l व=v
  श=sh ष=sh स=s ह=h
  अ=a आ=a इ=i ई=i उ=u ऊ=u ऋ=ri ऎ=e ए=e ऐ=ai ऑ=o ऒ=o ओ=o औ=au
  ा=a ि=i ी=i ु=u ू=u ृ=ri ॅ=e ॆ=e े=e ै=ai ॉ=o ॊ=o ो=o ौ=au ं=n ँ=n`);

/** Unicode lays out the Telugu block like the Devanagari block, this far after it. */
const TELUGU_BLOCK_OFFSET = 0x300;

/** Writes the inherent vowel of a consonant without a vowel sign or virama as `A`. */
function convertDevanagari(word: string): string {
  return word
    .replace(/\u093C/g, '')
    .replace(/[क-ह](?![\u093E-\u094D])/g, '$&A')
    .replace(/[\u0900-\u097F]/g, letter => LATIN_LETTERS[letter] ?? '');
}

/** Hindi drops the inherent vowel at the end of a word and between two open syllables. */
function transliterateHindi(word: string): string {
  return convertDevanagari(word.replace(/[\u0901\u0902]$/, ''))
    .replace(/(..)A$/, '$1')
    .replace(/([aeiouA][^aeiouA]h?)A(?=[^aeiouA]h?[aeiouA])/g, '$1')
    .toLowerCase();
}

function transliterateTelugu(word: string): string {
  const devanagari = word
    .replace(/\u0C43/g, '్రు')
    .replace(/\u0C02/g, 'm')
    .replace(/[\u0C00-\u0C7F]/g, letter =>
      String.fromCharCode(letter.charCodeAt(0) - TELUGU_BLOCK_OFFSET),
    );
  return convertDevanagari(devanagari).toLowerCase();
}

/** Returns a Devanagari or Telugu `word` as people romanise it. Other words are unchanged. */
export function transliterate(word: string): string {
  return word
    .replace(/[\u0900-\u097F]+/g, transliterateHindi)
    .replace(/[\u0C00-\u0C7F]+/g, transliterateTelugu);
}
