import {rm} from 'node:fs/promises';
import {resolve} from 'node:path';
import {buildRelease} from './buildRelease';

const OUTPUT_DIRECTORY = resolve(import.meta.dirname, '../../dist');

await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
await buildRelease(OUTPUT_DIRECTORY);
console.log(
  'Built dist/. Copy it to the server, then run `npm ci` and `npm start` in it.',
);
