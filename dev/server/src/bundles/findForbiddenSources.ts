const FORBIDDEN_SOURCE =
  /^\/(dev|e2e|bench|backend|[^/]+\/test)\/|\/node_modules\/(react-native-web|pdfjs-dist)\//;

/** `sources` are a Metro source map's paths, which start at the repository's root. */
export function findForbiddenSources(sources: string[]): string[] {
  if (!sources.includes('/frontend/index.ts')) {
    throw new Error(
      'sources lacks /frontend/index.ts, so its paths cannot be checked',
    );
  }
  return sources.filter(source => FORBIDDEN_SOURCE.test(source));
}
