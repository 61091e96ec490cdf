import {fileURLToPath} from 'node:url';

// This module and the release's bundle both lie one directory below backend/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);
