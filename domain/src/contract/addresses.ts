import {z} from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  pinCodeSchema,
} from './fields';
import {defineRoute} from './route';

export const MAX_ADDRESS_COUNT = 20;

export const addressFieldsSchema = z.object({
  /** House number and street. */
  line: createRequiredTextSchema(160),
  /** The only part, with city and PIN code, that a provider sees before accepting. */
  locality: createRequiredTextSchema(80),
  city: createRequiredTextSchema(80),
  pinCode: pinCodeSchema,
  landmark: createTextSchema(120).default(''),
});
export type AddressFields = z.infer<typeof addressFieldsSchema>;

export const addressSchema = addressFieldsSchema.extend({id: idSchema});
export type Address = z.infer<typeof addressSchema>;

export function formatAddress(address: AddressFields): string {
  return `${address.line}, ${address.locality}, ${address.city} ${address.pinCode}`;
}

export const addressRoutes = {
  listAddresses: defineRoute({
    method: 'GET',
    path: '/addresses',
    summary: "List the account's saved addresses, newest first",
    access: ['patient'],
    response: z.object({items: z.array(addressSchema)}),
  }),
  addAddress: defineRoute({
    method: 'POST',
    path: '/addresses',
    summary: 'Save an address',
    access: ['patient'],
    idempotent: true,
    body: addressFieldsSchema,
    response: addressSchema,
    status: 201,
  }),
  deleteAddress: defineRoute({
    method: 'DELETE',
    path: '/addresses/:id',
    summary: 'Delete a saved address; bookings keep their own copy',
    access: ['patient'],
    params: idParamsSchema,
    response: 'empty',
  }),
};
