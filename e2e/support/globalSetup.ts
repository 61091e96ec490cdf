import {runExpo} from '@kushalam/dev-server/bundles/expoCli';
import express from 'express';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import type {AddressInfo} from 'node:net';
import {availableParallelism, tmpdir} from 'node:os';
import path from 'node:path';
import {BLANK_PATH} from './PagePool';

/**
 * Exports the preview and serves it at PREVIEW_URL.
 * An export in PREVIEW_EXPORT_DIRECTORY is kept, and later runs reuse it.
 */
export default async function startPreviewServer() {
  const {PREVIEW_EXPORT_DIRECTORY} = process.env;
  const exportDirectory = PREVIEW_EXPORT_DIRECTORY
    ? path.resolve(PREVIEW_EXPORT_DIRECTORY, 'kushalam-preview')
    : await mkdtemp(path.join(tmpdir(), 'kushalam-preview-'));
  if (!existsSync(path.join(exportDirectory, 'index.html'))) {
    await runExpo({
      project: 'dev/preview',
      args: [
        'export',
        '--platform',
        'web',
        '--no-minify',
        // Metro's default leaves one of two cores idle.
        '--max-workers',
        String(availableParallelism()),
        '--output-dir',
        exportDirectory,
      ],
    });
  }

  const server = express()
    .get(BLANK_PATH, (_request, response) => response.type('html').end())
    .use(express.static(exportDirectory, {immutable: true, maxAge: '1d'}))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  process.env.PREVIEW_URL = `http://127.0.0.1:${port}`;

  return async () => {
    server.close();
    if (!PREVIEW_EXPORT_DIRECTORY) {
      await rm(exportDirectory, {recursive: true});
    }
  };
}
