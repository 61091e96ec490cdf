import {existsSync} from 'node:fs';

const ENVIRONMENT_FILE = new URL('../../../.env', import.meta.url);

/** Loads the repository's optional `.env`. Variables that are already set take precedence. */
export function loadEnvironmentFile(): void {
  if (existsSync(ENVIRONMENT_FILE)) {
    process.loadEnvFile(ENVIRONMENT_FILE);
  }
}
