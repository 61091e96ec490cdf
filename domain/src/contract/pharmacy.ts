import {z} from 'zod';
import {attachmentSchema} from './attachments';
import {
  createRequiredTextSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  paiseSchema,
  timestampSchema,
} from './fields';
import {storedFileSchema} from './files';
import {MAX_NOTES_LENGTH} from './labs';
import {MAX_MEDICINE_COUNT} from './prescriptions';
import {defineRoute} from './route';

const MAX_PRICE_PAISE = 10_000_000;
const priceSchema = paiseSchema.max(MAX_PRICE_PAISE, 'price_too_high');

export const orderLineSchema = z.object({
  /** "Metformin 500 mg". */
  name: createRequiredTextSchema(120),
  /** "30 tablets". */
  quantity: createRequiredTextSchema(80),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const newMedicineOrderSchema = z.object({
  type: z.literal('medicine'),
  memberId: idSchema,
  addressId: idSchema,
  /** May be empty if the prescription has medicine lines of its own, or is shown. */
  lines: z
    .array(orderLineSchema)
    .max(MAX_MEDICINE_COUNT, 'too_many_medicine_lines')
    .default([]),
  /** A `prescription` record of the patient. The pharmacy that is paid can open it. */
  prescriptionRecordId: idSchema.optional(),
  /** True if the family agrees that quoting pharmacies see an uploaded prescription. */
  showPrescription: z.boolean().default(false),
  /** For the pharmacy that is paid. */
  notes: createTextSchema(MAX_NOTES_LENGTH).default(''),
});
export type NewMedicineOrder = z.infer<typeof newMedicineOrderSchema>;

export const quoteItemSchema = orderLineSchema.extend({
  /** The price of the whole quantity. Null if the pharmacy lacks the item. */
  pricePaise: priceSchema.min(1, 'required').nullable(),
  needsPrescription: z.boolean(),
});
export type QuoteItem = z.infer<typeof quoteItemSchema>;

export const newQuoteSchema = z.object({
  bookingId: idSchema,
  /** One per order line, in the same order. Further items are allowed only from a shown prescription. */
  items: z
    .array(quoteItemSchema)
    .max(MAX_MEDICINE_COUNT, 'too_many_medicine_lines')
    .refine(items => items.some(item => item.pricePaise), 'nothing_quoted'),
  deliveryFeePaise: priceSchema,
});

export const quoteSchema = newQuoteSchema.extend({
  id: idSchema,
  pharmacyId: idSchema,
  pharmacyName: z.string(),
  totalPaise: paiseSchema,
  state: z.enum(['sent', 'accepted', 'expired']),
  expiresAt: timestampSchema,
});
export type Quote = z.infer<typeof quoteSchema>;

export const orderDetailsSchema = z.object({
  lines: z.array(orderLineSchema),
  prescription: attachmentSchema.nullable(),
  /** The most complete first, then the cheapest. A pharmacy gets only its own. */
  quotes: z.array(quoteSchema),
});
export type OrderDetails = z.infer<typeof orderDetailsSchema>;

/** The medicine lines and the locality, and nothing about the person. */
export const quoteRequestSchema = z.object({
  /** The booking's id. */
  id: idSchema,
  lines: z.array(orderLineSchema),
  /** Present only if the family agreed to show it. */
  prescriptionFile: storedFileSchema.nullable(),
  locality: z.string(),
  city: z.string(),
  pinCode: z.string(),
  closesAt: timestampSchema,
  ownQuote: quoteSchema.nullable(),
});
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

export const pharmacyRoutes = {
  listQuoteRequests: defineRoute({
    method: 'GET',
    path: '/quotes/requests',
    summary: "List the unpaid orders in the pharmacy's area, unquoted first",
    access: ['pharmacy'],
    response: z.object({items: z.array(quoteRequestSchema)}),
  }),
  getQuoteRequest: defineRoute({
    method: 'GET',
    path: '/quotes/requests/:id',
    summary: 'Get an order that is open for quotes',
    access: ['pharmacy'],
    params: idParamsSchema,
    response: quoteRequestSchema,
  }),
  sendQuote: defineRoute({
    method: 'POST',
    path: '/quotes',
    summary: 'Send one itemised quote for an order, good for 24 hours',
    access: ['pharmacy'],
    idempotent: true,
    body: newQuoteSchema,
    response: quoteSchema,
    status: 201,
  }),
};
