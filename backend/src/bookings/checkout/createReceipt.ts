import {PAYMENT_METHOD_NAMES} from '@kushalam/domain/bookings/data/checkoutTexts';
import type {JourneyItem} from '@kushalam/domain/bookings/journeyState';
import type {PaymentMethod} from '@kushalam/domain/contract/payments';
import {formatDate} from '@kushalam/domain/dateFormat';
import type {Language} from '@kushalam/domain/language';
import {formatRupees} from '@kushalam/domain/money';
import {toIndiaDate} from '@kushalam/domain/time';
import type {Queryable} from '../../platform/database';
import {createPdf} from '../../platform/pdf/createPdf';
import {RECEIPT_TEXTS} from './receiptTexts';

interface ReceiptData {
  number: string;
  paidAt: string;
  method: PaymentMethod;
  gatewayRef: string;
  amountPaise: number;
  language: Language;
  /** For a package, the buyer's own patient. */
  patientId: string;
  patientName: string;
  bookingId: string | null;
  /** Empty for a package. */
  reference: string;
  /** A consultant's number and name, or else empty. */
  registration: string;
  items: Pick<JourneyItem, 'name' | 'pricePaise'>[];
}

// A provider who cancels leaves `bookings.provider_id`, and must stay on the receipt.
const SELECT_CONFIRMED_PROVIDER = `
  SELECT (detail ->> 'providerId')::uuid FROM booking_events
  WHERE booking_id = bookings.id AND step = 'confirmed' ORDER BY sequence DESC LIMIT 1`;

function renderReceipt(receipt: ReceiptData): Promise<Buffer> {
  const {language} = receipt;
  const getText = (key: keyof typeof RECEIPT_TEXTS): string =>
    RECEIPT_TEXTS[key][language];
  const method = PAYMENT_METHOD_NAMES[receipt.method][language];
  const date = formatDate(toIndiaDate(receipt.paidAt), language);
  return createPdf({
    title: getText('title'),
    createdAt: new Date(receipt.paidAt),
    blocks: [
      {
        type: 'fields',
        fields: [
          {label: getText('number'), value: receipt.number},
          {label: getText('date'), value: date},
          {label: getText('patient'), value: receipt.patientName},
          {label: getText('booking'), value: receipt.reference},
          {label: getText('registration'), value: receipt.registration},
          {
            label: getText('payment'),
            value: `${method} · ${receipt.gatewayRef}`,
          },
        ].filter(field => field.value),
      },
      {
        type: 'table',
        columns: [
          {title: getText('item'), widthRatio: 3},
          {title: getText('amount'), widthRatio: 1, align: 'right'},
        ],
        rows: [
          ...receipt.items.map(item => ({
            cells: [item.name[language], formatRupees(item.pricePaise)],
          })),
          {
            cells: [getText('total'), formatRupees(receipt.amountPaise)],
            emphasis: 'strong',
          },
        ],
      },
    ],
  });
}

/** Creates a successful payment's receipt, in the payer's language. */
export async function createReceipt(
  database: Queryable,
  paymentId: string,
): Promise<ReceiptData & {fileName: string; pdf: Buffer}> {
  const receipt = await database.queryOne<ReceiptData>(
    `SELECT payments.receipt_number AS number, payments.settled_at AS "paidAt", payments.method,
            payments.gateway_ref AS "gatewayRef", payments.amount_paise AS "amountPaise",
            payer.language, patients.id AS "patientId", patients.name AS "patientName",
            bookings.id AS "bookingId", coalesce(bookings.reference, '') AS reference,
            coalesce((SELECT registration_no || ' · ' || users.name
                      FROM consultants JOIN providers ON user_id = provider_id JOIN users ON users.id = user_id
                      WHERE consultants.provider_id = (${SELECT_CONFIRMED_PROVIDER})), '') AS registration,
            coalesce(bookings.items, jsonb_build_array(
              jsonb_build_object('name', purchase.name, 'pricePaise', payments.amount_paise))) AS items
     FROM payments
     JOIN users payer ON payer.id = payments.payer_id
     LEFT JOIN bookings ON bookings.id = payments.booking_id
     LEFT JOIN package_credits purchase ON purchase.id = payments.package_credit_id
     LEFT JOIN patients buyer ON buyer.user_id = purchase.user_id
     JOIN patients ON patients.id = coalesce(bookings.patient_id, buyer.id)
     WHERE payments.id = $1 AND payments.receipt_number IS NOT NULL`,
    [paymentId],
  );
  const fileName = `receipt-${receipt.number.replaceAll('/', '-')}.pdf`;
  return {...receipt, fileName, pdf: await renderReceipt(receipt)};
}
