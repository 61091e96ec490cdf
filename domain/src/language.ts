import {z} from 'zod';

export const LANGUAGES = ['en', 'hi', 'te'] as const;
export const languageSchema = z.enum(LANGUAGES, 'required');
export type Language = z.infer<typeof languageSchema>;

/** Sent in every language, so that the app can switch language offline. */
export const localizedTextSchema = z.object({
  en: z.string(),
  hi: z.string(),
  te: z.string(),
});
export type LocalizedText = z.infer<typeof localizedTextSchema>;

export function createLocalizedText(
  render: (language: Language) => string,
): LocalizedText {
  return {en: render('en'), hi: render('hi'), te: render('te')};
}
