import {fileRoutes} from '@kushalam/domain/contract/files';
import type {Context} from '../../platform/context';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import {fileDeletionHandler, fileExpirySweep} from './fileRetention';
import {uploadFile} from './uploadFile';

/** Downloads belong to the records feature, because a file's record decides who may see it. */
export function createFileFeature(context: Context): Feature {
  return {
    endpoints: [createEndpoint(context, fileRoutes.uploadFile, uploadFile)],
    sweeps: [fileExpirySweep],
    outboxHandlers: [fileDeletionHandler],
  };
}
