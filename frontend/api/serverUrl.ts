import {z} from 'zod';

const ERROR_MESSAGE =
  "EXPO_PUBLIC_API_URL must be the server's https:// URL when the app is bundled";

const serverUrlSchema = z
  .url(ERROR_MESSAGE)
  .startsWith('https://', ERROR_MESSAGE);

/** Returns `url` without a trailing slash. Throws unless it uses HTTPS. */
export function parseServerUrl(url: unknown): string {
  return serverUrlSchema.parse(url).replace(/\/+$/, '');
}
