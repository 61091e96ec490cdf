import {mkdtemp, readFile, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {z} from 'zod';
import {findUnusedFonts, listFonts} from './bundleLimits';
import {runExpo} from './expoCli';
import {findForbiddenSources} from './findForbiddenSources';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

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

export interface BundleReport {
  platform: Platform;
  moduleCount: number;
  codeMegabytes: number;
  assetMegabytes: number;
  fonts: string[];
  unusedFonts: string[];
  forbiddenSources: string[];
}

async function inspectBundle(
  outputDirectory: string,
  platform: Platform,
): Promise<BundleReport> {
  async function readJson(relativePath: string): Promise<unknown> {
    return JSON.parse(
      await readFile(path.join(outputDirectory, relativePath), 'utf8'),
    );
  }

  async function sumMegabytes(relativePaths: string[]): Promise<number> {
    let byteCount = 0;
    for (const relativePath of new Set(relativePaths)) {
      byteCount += (await stat(path.join(outputDirectory, relativePath))).size;
    }
    return byteCount / 1e6;
  }

  const {fileMetadata} = metadataSchema.parse(await readJson('metadata.json'));
  const {bundle, assets} = fileMetadata[platform];
  const {sources} = sourceMapSchema.parse(await readJson(`${bundle}.map`));
  return {
    platform,
    moduleCount: sources.length,
    codeMegabytes: await sumMegabytes([bundle]),
    assetMegabytes: await sumMegabytes(assets.map(asset => asset.path)),
    fonts: listFonts(sources),
    unusedFonts: findUnusedFonts(sources),
    forbiddenSources: findForbiddenSources(sources),
  };
}

/** Exports the Android and iOS bundles, and reports what each holds. */
export async function inspectBundles(): Promise<BundleReport[]> {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'kushalam-bundles-'),
  );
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
    return await Promise.all(
      PLATFORMS.map(platform => inspectBundle(outputDirectory, platform)),
    );
  } finally {
    await rm(outputDirectory, {recursive: true, force: true});
  }
}
