import {z} from 'zod';
import {idParamsSchema, idSchema, paiseSchema, timestampSchema} from './fields';
import {defineRoute} from './route';

export const PAYMENT_METHODS = ['upi', 'card'] as const;
export const paymentMethodSchema = z.enum(PAYMENT_METHODS, 'required');
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const paymentSchema = z.object({
  id: idSchema,
  /** Null for the purchase of a package. */
  bookingId: idSchema.nullable(),
  method: paymentMethodSchema,
  amountPaise: paiseSchema,
  state: z.enum(['pending', 'success', 'failed', 'refunded']),
  /** Null until the gateway has answered. */
  gatewayRef: z.string().nullable(),
  /** A `upi://` link or the gateway's page. Present only for the payer, while pending. */
  checkoutUrl: z.string().nullable(),
  /** The sum of the refunds that the gateway has accepted. */
  refundedPaise: paiseSchema,
  /** When the server marks a payment that is still pending as failed. */
  expiresAt: timestampSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

export const paymentRoutes = {
  payBooking: defineRoute({
    method: 'POST',
    path: '/bookings/:id/pay',
    summary: 'Start a payment attempt for a booking',
    access: ['patient'],
    idempotent: true,
    params: idParamsSchema,
    body: z.object({
      method: paymentMethodSchema,
      /** The price that was shown. A mismatch is the `price_changed` problem. */
      expectedPricePaise: paiseSchema.optional(),
    }),
    response: paymentSchema,
  }),
  getPayment: defineRoute({
    method: 'GET',
    path: '/payments/:id',
    summary: 'Get a payment, asking the gateway if it is pending',
    access: ['patient'],
    params: idParamsSchema,
    response: paymentSchema,
  }),
};
