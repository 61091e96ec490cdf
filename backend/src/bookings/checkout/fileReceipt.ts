import {getBookingTitle} from '@kushalam/domain/bookings/describeStep';
import {createLocalizedText} from '@kushalam/domain/language';
import {toIndiaDate} from '@kushalam/domain/time';
import {storeGeneratedPdf} from '../../health/files/storeFile';
import {fileProviderRecord} from '../../health/records/fileProviderRecord';
import type {OutboxHandler} from '../../platform/work/outbox';
import {publishBookingChange} from '../journey/announceStep';
import {lockBookingRow} from '../journey/lockBooking';
import {createReceipt} from './createReceipt';
import {RECEIPT_TEXTS} from './receiptTexts';

/** Files a payment's receipt in the patient's Records, once. */
export const receiptOutboxHandler: OutboxHandler<{paymentId: string}> = {
  kind: 'receipt',
  async deliver(context, {paymentId}) {
    const receipt = await createReceipt(context.database, paymentId);
    const fileId = await storeGeneratedPdf(
      context,
      receipt.fileName,
      receipt.pdf,
    );
    const bookingTitle = getBookingTitle(receipt.items);
    await context.database.runTransaction(async transaction => {
      const {patientId, bookingId} = receipt;
      const booking = bookingId
        ? await lockBookingRow(transaction, bookingId)
        : undefined;
      const unfiledPayment = await transaction.queryOptional(
        'SELECT id FROM payments WHERE id = $1 AND receipt_record_id IS NULL FOR NO KEY UPDATE',
        [paymentId],
      );
      if (!unfiledPayment) {
        return;
      }
      const recordId = await fileProviderRecord(transaction, {
        patientId,
        bookingId: booking?.id,
        type: 'bill',
        title: createLocalizedText(
          language =>
            `${RECEIPT_TEXTS.title[language]}: ${bookingTitle[language]}`,
        ),
        date: toIndiaDate(receipt.paidAt),
        fileId,
      });
      await transaction.query(
        'UPDATE payments SET receipt_record_id = $2 WHERE id = $1',
        [paymentId, recordId],
      );
      if (booking) {
        await publishBookingChange(transaction, booking);
      }
    });
  },
};
