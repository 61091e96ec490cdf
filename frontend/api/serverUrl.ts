// Not a Zod schema: this runs before the emergency banner is drawn, and loading Zod is slow.
const HTTPS_URL = /^https:\/\/[^\s/]\S*$/;

/** Returns `url` without a trailing slash. Throws unless it uses HTTPS. */
export function parseServerUrl(url: unknown): string {
  if (typeof url !== 'string' || !HTTPS_URL.test(url)) {
    throw new Error(
      "EXPO_PUBLIC_API_URL must be the server's https:// URL when the app is bundled",
    );
  }
  return url.replace(/\/+$/, '');
}
