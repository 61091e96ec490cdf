import type {z} from 'zod';
import {storedFileSchema} from './files';
import {recordSchema} from './records';

/** A record that the family attached to a booking, or that its provider signed. The provider may download `file`. */
export const attachmentSchema = recordSchema
  .pick({id: true, type: true, title: true, localizedTitle: true, date: true})
  .extend({file: storedFileSchema});
export type Attachment = z.infer<typeof attachmentSchema>;
