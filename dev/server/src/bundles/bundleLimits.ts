import path from 'node:path';

export const MAX_CODE_MEGABYTES = 6;

/** The text fonts are not in a bundle: `frontend/app.config.ts` embeds them in the native app. */
const USED_FONTS = ['MaterialIcons.ttf', 'MaterialIcons.json'];
const FONT_SOURCE = /\.(ttf|otf|woff2?)$|\/glyphmaps\//;

/** Returns the file names of the fonts and the icon sets' glyph maps among a source map's `sources`. */
export function listFonts(sources: string[]): string[] {
  return sources
    .filter(source => FONT_SOURCE.test(source))
    .map(source => path.basename(source));
}

export function findUnusedFonts(sources: string[]): string[] {
  const fonts = listFonts(sources);
  if (!USED_FONTS.every(font => fonts.includes(font))) {
    throw new Error(
      'sources lacks the icon set, so its fonts cannot be checked',
    );
  }
  return fonts.filter(font => !USED_FONTS.includes(font));
}
