import {z} from 'zod';
import {normalizeText} from '../text';
import {
  createRequiredTextSchema,
  createTextSchema,
  idParamsSchema,
} from './fields';
import {MAX_NOTES_LENGTH} from './labs';
import {defineRoute} from './route';
import {typedNumberSchema} from './typedNumber';

export const MAX_MEDICINE_COUNT = 30;

export const FREQUENCIES = [
  'morning',
  'night',
  'twice_daily',
  'three_times_daily',
  'four_times_daily',
  'weekly',
  'as_needed',
] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const prescribedMedicineSchema = z.object({
  genericName: createRequiredTextSchema(80),
  /** "500 mg". */
  strength: createRequiredTextSchema(30),
  /** "1 tablet". */
  dose: createRequiredTextSchema(30),
  frequency: z.enum(FREQUENCIES, 'required'),
  durationDays: typedNumberSchema.pipe(
    z
      .int('invalid_day_count')
      .min(1, 'invalid_day_count')
      .max(365, 'invalid_day_count'),
  ),
  /** "After food". */
  instructions: createTextSchema(120).default(''),
});
export type PrescribedMedicine = z.infer<typeof prescribedMedicineSchema>;

/** A doctor's is a prescription if it has medicines, or else a note. A nutritionist's is a diet plan. */
export const consultNoteSchema = z
  .object({
    complaints: createRequiredTextSchema(MAX_NOTES_LENGTH),
    diagnosis: createTextSchema(300).default(''),
    testsAdvised: createTextSchema(300).default(''),
    /** The advice or the diet plan. Line breaks are kept. */
    advice: z
      .string()
      .overwrite(text => text.split('\n').map(normalizeText).join('\n').trim())
      .max(4000, 'too_long')
      .default(''),
    medicines: z
      .array(prescribedMedicineSchema)
      .max(MAX_MEDICINE_COUNT, 'too_many_medicine_lines')
      .default([]),
    /** The doctor confirms `PRESCRIBING_DECLARATION`. Required with medicines. */
    rulesConfirmed: z.boolean().default(false),
  })
  .refine(note => note.medicines.length > 0 || note.advice !== '', {
    path: ['advice'],
    error: 'required',
  })
  .refine(note => note.medicines.length === 0 || note.diagnosis !== '', {
    path: ['diagnosis'],
    error: 'required',
  })
  .refine(note => note.medicines.length === 0 || note.rulesConfirmed, {
    path: ['rulesConfirmed'],
    error: 'rules_not_confirmed',
  });
export type ConsultNote = z.infer<typeof consultNoteSchema>;

export const prescriptionRoutes = {
  getPrescription: defineRoute({
    method: 'GET',
    path: '/records/:id/prescription',
    summary: "List a record's prescribed medicines; an upload has none",
    access: ['patient'],
    params: idParamsSchema,
    response: z.object({medicines: z.array(prescribedMedicineSchema)}),
  }),
};
