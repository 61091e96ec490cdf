import {z} from 'zod';
import {
  consultDetailsSchema,
  newConsultNowSchema,
  newConsultSchema,
} from './consults';
import {newHomeCareBookingSchema, bookingVitalsSchema} from './homeCare';
import {newLabBookingSchema} from './labs';
import {newMedicineOrderSchema, orderDetailsSchema} from './pharmacy';
import {slotIdSchema} from './providers';

// The parts of a booking's request and response that differ by type.

export const newBookingSchema = z.discriminatedUnion('type', [
  newConsultSchema,
  newConsultNowSchema,
  newLabBookingSchema,
  newHomeCareBookingSchema,
  newMedicineOrderSchema,
]);
export type NewBooking = z.infer<typeof newBookingSchema>;

/** Each is present only for its booking type, and never in the payer's view. */
export const typeDetailsSchema = z.object({
  slotId: slotIdSchema.optional(),
  consult: consultDetailsSchema.optional(),
  /** A home care visit's readings, oldest first. */
  vitals: z.array(bookingVitalsSchema).optional(),
  /** The care assistant's note at check-out. */
  visitNote: z.string().optional(),
  order: orderDetailsSchema.optional(),
});
export type TypeDetails = z.infer<typeof typeDetailsSchema>;
