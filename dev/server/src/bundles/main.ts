import {mkdtemp, readFile, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {z} from 'zod';
import {runExpo} from './expoCli';
import {findForbiddenSources} from './findForbiddenSources';

const PLATFORMS = ['android', 'ios'] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({
      bundle: z.string(),
      assets: z.array(z.object({path: z.string()})),
    }),
  ),
});
const sourceMapSchema = z.object({sources: z.array(z.string())});

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'kushalam-bundles-'));

async function readJson(relativePath: string): Promise<unknown> {
  return JSON.parse(
    await readFile(path.join(outputDirectory, relativePath), 'utf8'),
  );
}

async function formatTotalSize(relativePaths: string[]): Promise<string> {
  let byteCount = 0;
  for (const relativePath of new Set(relativePaths)) {
    byteCount += (await stat(path.join(outputDirectory, relativePath))).size;
  }
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

try {
  await runExpo({
    project: 'frontend',
    args: [
      'export',
      ...PLATFORMS.flatMap(platform => ['--platform', platform]),
      '--output-dir',
      outputDirectory,
      // The Hermes compiler has no build for Linux on Arm.
      '--no-bytecode',
      '--source-maps',
    ],
  });
  const {fileMetadata} = metadataSchema.parse(await readJson('metadata.json'));
  for (const platform of PLATFORMS) {
    const {bundle, assets} = fileMetadata[platform];
    const {sources} = sourceMapSchema.parse(await readJson(`${bundle}.map`));
    const codeSize = await formatTotalSize([bundle]);
    const assetSize = await formatTotalSize(assets.map(asset => asset.path));
    console.log(
      `${platform}: ${codeSize} of JavaScript in ${sources.length} modules, ${assetSize} of assets`,
    );
    for (const source of findForbiddenSources(sources)) {
      console.error(`The ${platform} bundle must not contain ${source}`);
      process.exitCode = 1;
    }
  }
} finally {
  await rm(outputDirectory, {recursive: true, force: true});
}
