import {MEDICINE_TEXTS} from '@kushalam/domain/bookings/data/medicineTexts';
import {toOrderLine} from '@kushalam/domain/care/medicineOrders';
import type {
  NewMedicineOrder,
  OrderLine,
} from '@kushalam/domain/contract/pharmacy';
import type {LocalizedText} from '@kushalam/domain/language';
import {setAttachments} from '../../bookings/journey/attachments';
import {insertBooking} from '../../bookings/journey/insertBooking';
import {createBookingNotice} from '../../bookings/journey/messages';
import {requirePatientAccess} from '../../people/access/requirePatientAccess';
import {getAddress} from '../../people/addresses/getAddress';
import {notifyAccounts} from '../../people/notices/sendNotice';
import type {Transaction} from '../../platform/database';
import {ProblemError} from '../../platform/problemError';
import {readPrescription} from '../consults/readPrescription';
import {announceOrder} from './announceOrder';

const QUOTE_REQUEST_TITLE: LocalizedText = {
  en: 'A new order needs your quote',
  hi: 'नए ऑर्डर का दाम भेजें',
  te: 'కొత్త ఆర్డర్‌కు మీ ధర పంపండి',
};

interface QuotedContent {
  lines: OrderLine[];
  shownRecordId: string | null;
}

/** Returns what quoting pharmacies see. A prescription that has medicine lines is never shown to them. */
async function getQuotedContent(
  transaction: Transaction,
  userId: string,
  {lines, prescriptionRecordId, showPrescription}: NewMedicineOrder,
): Promise<QuotedContent> {
  if (!prescriptionRecordId) {
    return {lines, shownRecordId: null};
  }
  const {medicines} = await readPrescription(
    transaction,
    userId,
    prescriptionRecordId,
  );
  const isShown = showPrescription && medicines.length === 0;
  return {
    lines: lines.length > 0 ? lines : medicines.map(toOrderLine),
    shownRecordId: isShown ? prescriptionRecordId : null,
  };
}

async function requestQuotes(
  transaction: Transaction,
  bookingId: string,
  locality: string,
): Promise<void> {
  const pharmacyIds = await announceOrder(transaction, bookingId);
  if (pharmacyIds.length === 0) {
    throw new ProblemError('area_not_covered');
  }
  const notice = createBookingNotice('quote_requested', QUOTE_REQUEST_TITLE, [
    locality,
  ]);
  await notifyAccounts(transaction, pharmacyIds, {
    notice,
    target: {type: 'worklist'},
  });
}

export async function createMedicineOrder(
  transaction: Transaction,
  userId: string,
  order: NewMedicineOrder,
): Promise<{id: string}> {
  const patient = await requirePatientAccess(
    transaction,
    userId,
    order.memberId,
  );
  const address = await getAddress(transaction, userId, order.addressId);
  const {id} = await insertBooking(transaction, {
    type: 'medicine',
    patientId: patient.id,
    bookedBy: userId,
    // The accepted quote sets the price.
    items: [
      {
        id: 'medicine',
        name: MEDICINE_TEXTS.typeName,
        pricePaise: 0,
        turnaroundHours: 0,
      },
    ],
    address,
    startsAt: transaction.now,
    endsAt: transaction.now,
    isFasting: false,
    preparation: [],
    notes: order.notes,
  });
  if (order.prescriptionRecordId) {
    await setAttachments(
      transaction,
      id,
      [order.prescriptionRecordId],
      'prescription',
    );
  }
  const {lines, shownRecordId} = await getQuotedContent(
    transaction,
    userId,
    order,
  );
  if (lines.length === 0 && !shownRecordId) {
    throw new ProblemError('order_empty');
  }
  await transaction.query(
    'INSERT INTO medicine_orders (id, pin_code, lines, shown_record_id) VALUES ($1, $2, $3, $4)',
    [id, address.pinCode, JSON.stringify(lines), shownRecordId],
  );
  await requestQuotes(transaction, id, address.locality);
  return {id};
}
