import {fileRoutes} from '@kushalam/domain/contract/files';
import type {Context} from '../../platform/context';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import {fileDeletionHandler, fileExpirySweep} from './fileRetention';

/** Downloads belong to the records feature, because a file's record decides who may see it. */
export function createFileFeature(context: Context): Feature {
  return {
    endpoints: [
      createEndpoint(
        context,
        fileRoutes.uploadFile,
        async (_context, request) => {
          // Imported on demand: multer and file-type are slow to load.
          const {uploadFile} = await import('./uploadFile');
          return uploadFile(context, request);
        },
      ),
    ],
    sweeps: [fileExpirySweep],
    outboxHandlers: [fileDeletionHandler],
  };
}
