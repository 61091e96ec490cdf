import {existsSync} from 'node:fs';
import {mkdir, symlink} from 'node:fs/promises';
import {dirname, join, resolve} from 'node:path';
import {build} from 'esbuild';
import {
  buildRelease,
  PRODUCTION_DEPENDENCIES,
} from '../../../../backend/scripts/buildRelease';

const REPOSITORY_DIRECTORY = resolve(import.meta.dirname, '../../../..');

export interface Release {
  entryPath: string;
  /** `remoteAdapters.ts`, compiled. */
  adaptersPath: string;
  sourcePaths: string[];
}

function findPackageDirectory(name: string): string {
  const directory = ['backend', 'domain', '.']
    .map(path => join(REPOSITORY_DIRECTORY, path, 'node_modules', name))
    .find(existsSync);
  if (!directory) {
    throw new Error(`The package ${name} is not installed: run \`npm ci\``);
  }
  return directory;
}

/** Builds a release in `directory` and links only its production dependencies, which needs no network. */
export async function installRelease(directory: string): Promise<Release> {
  const sourcePaths = await buildRelease(directory);
  for (const name of PRODUCTION_DEPENDENCIES) {
    const linkPath = join(directory, 'node_modules', name);
    await mkdir(dirname(linkPath), {recursive: true});
    await symlink(findPackageDirectory(name), linkPath, 'junction');
  }
  const adaptersPath = join(directory, 'adapters.js');
  await build({
    entryPoints: [join(import.meta.dirname, 'remoteAdapters.ts')],
    outfile: adaptersPath,
    bundle: true,
    platform: 'node',
    format: 'esm',
  });
  return {
    entryPath: join(directory, 'backend/bundle/main.js'),
    adaptersPath,
    sourcePaths,
  };
}
