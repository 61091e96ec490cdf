import {z} from 'zod';
import {ROLES} from '../roles';
import {idParamsSchema, idSchema} from './fields';
import {defineRoute} from './route';

export const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;

export const mimeTypeSchema = z.enum([
  'application/pdf',
  'image/jpeg',
  'image/png',
]);
export type MimeType = z.infer<typeof mimeTypeSchema>;

export const FILE_URL_PREFIX = '/files/';

export function getFileId(fileUrl: string): string {
  return fileUrl.slice(FILE_URL_PREFIX.length);
}

/** A download path relative to the API's base URL, as `POST /files` returns it. */
export const fileUrlSchema = z
  .string('required')
  .refine(
    fileUrl =>
      fileUrl.startsWith(FILE_URL_PREFIX) &&
      idSchema.safeParse(getFileId(fileUrl)).success,
    'invalid',
  );

export const storedFileSchema = z.object({
  id: idSchema,
  fileUrl: fileUrlSchema,
  name: z.string(),
  mimeType: mimeTypeSchema,
  sizeBytes: z.int(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

export const fileRoutes = {
  uploadFile: defineRoute({
    method: 'POST',
    path: '/files',
    summary:
      'Upload a PDF, JPG or PNG of up to 20 MB; it is deleted unless a record uses it within a day',
    access: ROLES,
    upload: true,
    response: storedFileSchema,
    status: 201,
  }),
  downloadFile: defineRoute({
    method: 'GET',
    path: '/files/:id',
    summary: "Download a visible record's file, or the user's own new upload",
    access: ROLES,
    params: idParamsSchema,
    response: 'file',
  }),
};
