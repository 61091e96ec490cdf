import {languageSchema} from '@kushalam/domain/language';
import {z} from 'zod';

/** Value of `as` for a phone on which nobody is signed in. */
export const FRESH_INSTALL = 'nobody';

const launchOptionsSchema = z.object({
  /** The server's address. */
  api: z.url(),
  /** Shows the app alone, with the storage of this name. */
  phone: z.string().optional(),
  /** Erases the phone, then signs in as this phone number or `FRESH_INSTALL`. */
  as: z.string().optional(),
  /** The language that `as` signs in with. */
  language: languageSchema.optional(),
  /** Browsers enlarge text only while they emulate a mobile device. */
  fontScale: z.coerce.number().positive().default(1),
  /** `false` keeps the stored clock offset, and never asks the dev server for its time. */
  syncClock: z.stringbool().default(true),
});

/** The page's query parameters. */
export const launchOptions = launchOptionsSchema.parse({
  api: process.env.EXPO_PUBLIC_API_URL,
  ...Object.fromEntries(new URLSearchParams(window.location.search)),
});

const MIN_WORKBENCH_WIDTH = 700;

function getPhoneId(): string | null {
  if (launchOptions.phone) {
    return launchOptions.phone;
  }
  return window.innerWidth < MIN_WORKBENCH_WIDTH ? 'standalone' : null;
}

/** The phone that this window shows, or null if it shows the workbench. */
export const windowPhoneId = getPhoneId();
