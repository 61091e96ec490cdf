import {cp, mkdir, writeFile} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import {build} from 'esbuild';
import domainPackage from '../../domain/package.json';
import rootPackage from '../../package.json';
import backendPackage from '../package.json';

const REPOSITORY_DIRECTORY = resolve(import.meta.dirname, '../..');

const WORKSPACES = {backend: backendPackage, domain: domainPackage};

/** The packages that a release installs. */
export const PRODUCTION_DEPENDENCIES = Object.keys({
  ...backendPackage.dependencies,
  ...domainPackage.dependencies,
}).filter(name => name !== domainPackage.name);

/** As separate ES modules, their hundreds of files take a third of the start-up time. */
const BUNDLED_DEPENDENCIES = [
  'flydrive',
  'libphonenumber-js',
  'zod',
  // It must use the bundled zod.
  '@asteasolutions/zod-to-openapi',
];

/** flydrive's CommonJS dependencies call `require`, which an ES module lacks. */
const DEFINE_REQUIRE =
  "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);";

/**
 * With a heap limit of 2 GB or more, Node's default on a large machine, V8 lets the heap grow to four
 * times its live size between collections. The live size stays far below this limit.
 */
export const SERVER_NODE_ARGUMENTS = ['--max-old-space-size=1024'];

async function writePackageFile(
  directory: string,
  fields: object,
): Promise<void> {
  await mkdir(directory, {recursive: true});
  await writeFile(
    join(directory, 'package.json'),
    JSON.stringify({private: true, type: 'module', ...fields}, null, 2),
  );
}

/**
 * Writes the server, the ops commands and the migrations to `outputDirectory`, and returns the paths of this repository's bundled sources.
 * The workspaces keep their paths, so that `npm ci` there installs the versions of the repository's lock file.
 */
export async function buildRelease(outputDirectory: string): Promise<string[]> {
  const {metafile} = await build({
    absWorkingDir: REPOSITORY_DIRECTORY,
    entryPoints: {
      main: 'backend/src/main.ts',
      ops: 'backend/src/ops/main.ts',
      readerMain: 'backend/src/health/results/reader/process/readerMain.ts',
    },
    outdir: join(outputDirectory, 'backend/bundle'),
    bundle: true,
    // Without it, the packages of a dynamically imported module load at start-up.
    splitting: true,
    external: PRODUCTION_DEPENDENCIES.filter(
      name => !BUNDLED_DEPENDENCIES.includes(name),
    ),
    banner: {js: DEFINE_REQUIRE},
    platform: 'node',
    target: 'node20',
    format: 'esm',
    metafile: true,
  });
  for (const path of ['backend/migrations', 'package-lock.json']) {
    await cp(join(REPOSITORY_DIRECTORY, path), join(outputDirectory, path), {
      recursive: true,
    });
  }
  for (const [path, {name, dependencies}] of Object.entries(WORKSPACES)) {
    await writePackageFile(join(outputDirectory, path), {name, dependencies});
  }
  await writePackageFile(outputDirectory, {
    name: rootPackage.name,
    engines: rootPackage.engines,
    workspaces: Object.keys(WORKSPACES),
    scripts: {
      // `exec` replaces npm's shell, which would not pass SIGTERM on.
      start: `exec node ${SERVER_NODE_ARGUMENTS.join(' ')} backend/bundle/main.js`,
      ops: 'node backend/bundle/ops.js',
    },
  });
  return Object.keys(metafile.inputs).filter(
    path => !path.includes('node_modules/'),
  );
}
