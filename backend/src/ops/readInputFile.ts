import {readFile, stat} from 'node:fs/promises';
import {resolve} from 'node:path';
import {InvalidArgumentError} from 'commander';

export async function readInputFile(
  file: string,
  maxBytes: number,
): Promise<Buffer> {
  // npm runs scripts in the project's root, and passes the caller's directory as INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', file);

  function rejectFile({message}: {message: string}): never {
    throw new InvalidArgumentError(`Cannot read ${path}: ${message}`);
  }

  const {size} = await stat(path).catch(rejectFile);
  if (size > maxBytes) {
    rejectFile({message: `it has ${size} bytes and the limit is ${maxBytes}`});
  }
  return readFile(path).catch(rejectFile);
}
