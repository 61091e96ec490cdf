import {createPdf} from '@kushalam/backend/platform/pdf/createPdf';
import {bookingRoutes, type Booking} from '@kushalam/domain/contract/bookings';
import {jobRoutes, type Job} from '@kushalam/domain/contract/jobs';
import {
  pharmacyRoutes,
  type NewMedicineOrder,
  type Quote,
} from '@kushalam/domain/contract/pharmacy';
import {formatRupees} from '@kushalam/domain/money';
import type {DevServer} from '../DevServer';
import {findOrSaveAddress, payBooking} from './bookings';
import {createProvider, type Person, type ProviderDetails} from './people';
import {uploadFile} from './reports';

export type MedicineOrder = Partial<NewMedicineOrder> & {memberId: string};

export interface QuoteTerms {
  /** By order line; null is not in stock. The default is ₹120 each. */
  pricesPaise?: (number | null)[];
  deliveryFeePaise?: number;
  needsPrescription?: boolean;
}

export function createPharmacy(
  server: DevServer,
  details: Partial<ProviderDetails> = {},
): Promise<Person> {
  return createProvider(server, {
    kind: 'pharmacy',
    name: 'Sri Sai Medicals',
    ...details,
  });
}

/** The default is a typed list of two medicines, to the newest saved address. */
export async function orderMedicines(
  person: Person,
  order: MedicineOrder,
): Promise<Booking> {
  const {id: addressId} = await findOrSaveAddress(person, order.addressId);
  const lines = [
    {name: 'Metformin 500 mg', quantity: '60 tablets'},
    {name: 'Vitamin D3 60,000 IU', quantity: '4 capsules'},
  ];
  return person.call(bookingRoutes.createBooking, {
    body: {type: 'medicine', addressId, lines, ...order},
  });
}

export async function sendQuote(
  pharmacy: Person,
  bookingId: string,
  {
    pricesPaise,
    deliveryFeePaise = 3000,
    needsPrescription = false,
  }: QuoteTerms = {},
): Promise<Quote> {
  const {lines} = await pharmacy.call(pharmacyRoutes.getQuoteRequest, {
    params: {id: bookingId},
  });
  const items = lines.map((line, index) => ({
    ...line,
    needsPrescription,
    pricePaise: pricesPaise ? (pricesPaise[index] ?? null) : 12000,
  }));
  return pharmacy.call(pharmacyRoutes.sendQuote, {
    body: {bookingId, items, deliveryFeePaise},
  });
}

export function acceptQuote(person: Person, quoteId: string): Promise<Booking> {
  return person.call(bookingRoutes.acceptQuote, {params: {id: quoteId}});
}

export function packOrder(pharmacy: Person, id: string): Promise<Job> {
  return pharmacy.call(jobRoutes.packOrder, {params: {id}});
}

export function dispatchOrder(pharmacy: Person, id: string): Promise<Job> {
  return pharmacy.call(jobRoutes.dispatchOrder, {params: {id}});
}

/** Returns the pharmacy's bill for its accepted quote. */
export async function createBillPdf(
  pharmacy: Person,
  id: string,
): Promise<Buffer> {
  const {order, patientName, reference} = await pharmacy.call(
    jobRoutes.getJob,
    {
      params: {id},
    },
  );
  const fields = (order?.quotes ?? []).flatMap(quote =>
    [
      ...quote.items,
      {name: 'Delivery', pricePaise: quote.deliveryFeePaise},
      {name: 'Total', pricePaise: quote.totalPaise},
    ].map(({name, pricePaise}) => ({
      label: name,
      value: formatRupees(pricePaise ?? 0),
    })),
  );
  return createPdf({
    issuer: pharmacy.name,
    title: 'Bill',
    subtitle: `${patientName} · ${reference}`,
    blocks: [{type: 'fields', fields}],
    createdAt: new Date(0),
  });
}

export async function deliverOrder(pharmacy: Person, id: string): Promise<Job> {
  const {fileUrl} = await uploadFile(
    pharmacy,
    await createBillPdf(pharmacy, id),
    'bill.pdf',
  );
  return pharmacy.call(jobRoutes.deliverOrder, {params: {id}, body: {fileUrl}});
}

export async function createDeliveredOrder(
  person: Person,
  pharmacy: Person,
  order: MedicineOrder,
): Promise<Job> {
  const {id} = await orderMedicines(person, order);
  const quote = await sendQuote(pharmacy, id);
  await acceptQuote(person, quote.id);
  await payBooking(person, id);
  await packOrder(pharmacy, id);
  await dispatchOrder(pharmacy, id);
  return deliverOrder(pharmacy, id);
}
