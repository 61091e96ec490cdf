import type {Gender} from '@kushalam/domain/contract/fields';
import {formatDate} from '@kushalam/domain/dateFormat';
import type {Language, LocalizedText} from '@kushalam/domain/language';
import {joinDetails} from '@kushalam/domain/text';
import {getAge, toIndiaDate, type PlainDate} from '@kushalam/domain/time';
import {storeGeneratedPdf} from '../../health/files/storeFile';
import {
  fileProviderRecord,
  type ProviderRecord,
} from '../../health/records/fileProviderRecord';
import type {Context} from '../../platform/context';
import type {Transaction} from '../../platform/database';
import {createPdf, type PdfBlock} from '../../platform/pdf/createPdf';
import {requireFound} from '../../platform/problemError';
import {DOCUMENT_TEXTS, formatBilingual} from './documentTexts';
import type {BookingRequest} from './getBooking';
import type {StoredBooking} from './storedBooking';

export type Translate = (text: LocalizedText) => string;

interface DocumentParties {
  reference: string;
  patientName: string;
  dob: string;
  gender: Gender | null;
  language: Language;
  providerName: string;
  qualifications: string;
  registrationNo: string;
}

interface ProviderDocument {
  bookingId: string;
  providerId: string;
  issuedAt: Date;
  /** False if the server compiled it without the provider. */
  isSigned: boolean;
  title: LocalizedText;
  createBlocks: (translate: Translate) => PdfBlock[];
}

/** Stores a PDF under the provider's letterhead, and returns its file id. Not for use inside a transaction. */
export async function storeProviderPdf(
  context: Context,
  {
    bookingId,
    providerId,
    issuedAt,
    isSigned,
    title,
    createBlocks,
  }: ProviderDocument,
): Promise<string> {
  const parties = await context.database.queryOne<DocumentParties>(
    `SELECT reference, patients.name AS "patientName", dob, gender, patients.language,
              users.name AS "providerName", qualifications, registration_no AS "registrationNo"
       FROM bookings
       JOIN patients ON patients.id = bookings.patient_id
       JOIN providers ON providers.user_id = $1
       JOIN users ON users.id = $1
       WHERE bookings.id = $2`,
    [providerId, bookingId],
  );
  const {dob, gender, providerName, registrationNo, reference} = parties;
  const translate: Translate = text => formatBilingual(text, parties.language);
  const fields = [
    {label: DOCUMENT_TEXTS.patient, value: parties.patientName},
    {
      label: DOCUMENT_TEXTS.age,
      value: `${getAge(dob, issuedAt)} (${formatDate(dob, 'en')})`,
    },
    {
      label: DOCUMENT_TEXTS.sex,
      value: gender ? translate(DOCUMENT_TEXTS[gender]) : '–',
    },
    {
      label: DOCUMENT_TEXTS.date,
      value: formatDate(toIndiaDate(issuedAt), 'en'),
    },
    {label: DOCUMENT_TEXTS.booking, value: reference},
  ].map(({label, value}) => ({label: translate(label), value}));
  const pdf = await createPdf({
    issuer: providerName,
    title: translate(title),
    subtitle: joinDetails([
      parties.qualifications,
      registrationNo && `${DOCUMENT_TEXTS.registration.en} ${registrationNo}`,
    ]),
    blocks: [{type: 'fields', fields}, ...createBlocks(translate)],
    footer: `${isSigned ? 'Signed electronically' : 'Recorded'} by ${providerName} in Kushalam.`,
    createdAt: issuedAt,
  });
  return storeGeneratedPdf(context, `${title.en} ${reference}.pdf`, pdf);
}

/** Stores the PDF that a provider signs now. Throws `not_found` unless the job is theirs. */
export async function storeJobPdf(
  context: Context,
  {user, params}: BookingRequest,
  title: LocalizedText,
  createBlocks: ProviderDocument['createBlocks'],
): Promise<string> {
  requireFound(
    await context.database.queryOptional(
      'SELECT id FROM bookings WHERE provider_id = $1 AND id = $2',
      [user.id, params.id],
    ),
  );
  return storeProviderPdf(context, {
    bookingId: params.id,
    providerId: user.id,
    issuedAt: context.clock.now(),
    isSigned: true,
    title,
    createBlocks,
  });
}

/** Files the document that ends a job in the patient's Records, and returns the record's id. */
export async function fileJobRecord(
  transaction: Transaction,
  {id, patientId, providerId}: StoredBooking,
  document: Pick<ProviderRecord, 'type' | 'title' | 'fileId'> & {
    date?: PlainDate;
  },
): Promise<string> {
  const provider = await transaction.queryOne<{id: string; name: string}>(
    'SELECT id, name FROM users WHERE id = $1',
    [providerId],
  );
  return fileProviderRecord(transaction, {
    ...document,
    patientId,
    bookingId: id,
    provider,
    date: document.date ?? toIndiaDate(transaction.now),
  });
}
