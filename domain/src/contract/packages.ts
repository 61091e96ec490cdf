import {z} from 'zod';
import {localizedTextSchema} from '../language';
import {idSchema, paiseSchema, plainDateSchema} from './fields';
import {catalogueIdSchema} from './labs';
import {paymentMethodSchema, paymentSchema} from './payments';
import {defineRoute} from './route';

const PACKAGE_TYPES = ['consult', 'lab', 'home_care'] as const;

/** A credit pays for one booking of `type` whose only item is `itemId`. */
const coverageSchema = z.object({
  name: localizedTextSchema,
  type: z.enum(PACKAGE_TYPES),
  /** A specialty, a lab test or a home care service. */
  itemId: z.string(),
  itemName: localizedTextSchema,
  credits: z.int(),
});

export const packageSchema = coverageSchema.extend({
  id: z.string(),
  pricePaise: paiseSchema,
  validDays: z.int(),
  /** Today's price of one such booking. For a consult, the lowest fee in the specialty. */
  singlePricePaise: paiseSchema,
  /** Against `credits` bookings at `singlePricePaise`. 0 if there is none. */
  savingPaise: paiseSchema,
});
export type Package = z.infer<typeof packageSchema>;

export const packageCreditSchema = coverageSchema.extend({
  id: idSchema,
  userId: idSchema,
  packageId: z.string(),
  remaining: z.int(),
  /** The last day of use, in India time. */
  expiresAt: plainDateSchema,
  isExpired: z.boolean(),
  /** The receipt in the buyer's own Records. It is filed a moment after payment. */
  receiptRecordId: idSchema.nullable(),
});
export type PackageCredit = z.infer<typeof packageCreditSchema>;

export const packageListSchema = z.object({
  items: z.array(packageSchema),
  /** The usable ones first, by soonest expiry; then the spent and expired. */
  credits: z.array(packageCreditSchema),
  /** A purchase that the gateway has not answered yet. */
  pendingPayment: paymentSchema.nullable(),
});
export type PackageList = z.infer<typeof packageListSchema>;

export const packageRoutes = {
  listPackages: defineRoute({
    method: 'GET',
    path: '/packages',
    summary: "List the packages on sale and the account's credits",
    access: ['patient'],
    response: packageListSchema,
  }),
  buyPackage: defineRoute({
    method: 'POST',
    path: '/packages/:id/buy',
    summary: 'Start a payment for a package; its credits follow on success',
    access: ['patient'],
    idempotent: true,
    params: z.object({id: catalogueIdSchema}),
    body: z.object({
      method: paymentMethodSchema,
      /** The price that was shown. A mismatch is the `package_changed` problem. */
      expectedPricePaise: paiseSchema,
    }),
    response: paymentSchema,
  }),
};
