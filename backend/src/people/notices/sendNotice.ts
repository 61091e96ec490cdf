import type {NoticeTarget} from '@kushalam/domain/contract/notices';
import {createLocalizedText} from '@kushalam/domain/language';
import type {Transaction} from '../../platform/database';
import {publishEvent} from '../../platform/live/publishEvent';
import {enqueueMessages} from '../../platform/work/outbox';
import {pushOutboxHandler} from './push';
import {enqueueSms, type SmsRecipient} from './sms';
import type {Message, NoticeText} from './templates';

export interface OutgoingNotice {
  /** Goes to the inbox, the socket and the Notifier. */
  notice: Message<NoticeText>;
  /** For a notice that cannot wait until the app is opened. */
  sms?: Message<string>;
  target: NoticeTarget;
}

interface PatientContacts {
  patient: SmsRecipient | null;
  viewers: (SmsRecipient & {userId: string})[];
}

async function insertNotices(
  transaction: Transaction,
  userIds: string[],
  patientId: string | null,
  {notice, target}: OutgoingNotice,
): Promise<void> {
  const title = createLocalizedText(
    language => notice.render(language).text.title,
  );
  const body = createLocalizedText(
    language => notice.render(language).text.body,
  );
  const rows = await transaction.query<{noticeId: string; userId: string}>(
    `INSERT INTO notices (user_id, patient_id, kind, title, body, target, created_at)
     SELECT unnest($1::uuid[]), $2, $3, $4, $5, $6, $7
     RETURNING id AS "noticeId", user_id AS "userId"`,
    [
      userIds,
      patientId,
      notice.templateName,
      title,
      body,
      target,
      transaction.now,
    ],
  );
  for (const {noticeId, userId} of rows) {
    await publishEvent(
      transaction,
      'notice.new',
      {noticeId},
      {userIds: [userId]},
    );
  }
  await enqueueMessages(
    transaction,
    pushOutboxHandler,
    rows.map(({noticeId}) => ({noticeId})),
  );
}

/** Sends a notice about the account itself. It stays visible whatever becomes of any consent. */
export async function notifyAccount(
  transaction: Transaction,
  userId: string,
  outgoing: OutgoingNotice,
): Promise<void> {
  await insertNotices(transaction, [userId], null, outgoing);
  if (outgoing.sms) {
    const recipients = await transaction.query<SmsRecipient>(
      'SELECT phone, language FROM users WHERE id = $1',
      [userId],
    );
    await enqueueSms(transaction, outgoing.sms, recipients);
  }
}

/**
 * Sends a notice to everybody with access to the patient, and any SMS to the patient's
 * own number as well. Returns the number of distinct recipients.
 */
export async function notifyFamily(
  transaction: Transaction,
  patientId: string,
  outgoing: OutgoingNotice & {excludedUserIds?: string[]},
): Promise<number> {
  const contacts = await transaction.queryOne<PatientContacts>(
    `SELECT
       (SELECT json_build_object('phone', phone, 'language', language)
        FROM patients WHERE id = $1 AND phone IS NOT NULL AND user_id IS NULL) AS patient,
       ARRAY(SELECT json_build_object('userId', users.id, 'memberId', access.member_id,
                                      'phone', users.phone, 'language', users.language)
             FROM patient_access access JOIN users ON users.id = access.user_id
             WHERE access.patient_id = $1 AND access.user_id <> ALL ($2)) AS viewers`,
    [patientId, outgoing.excludedUserIds ?? []],
  );
  const {patient, viewers} = contacts;
  await insertNotices(
    transaction,
    viewers.map(viewer => viewer.userId),
    patientId,
    outgoing,
  );
  if (!outgoing.sms) {
    return viewers.length;
  }
  const recipients = patient
    ? [patient, ...viewers.filter(viewer => viewer.phone !== patient.phone)]
    : viewers;
  await enqueueSms(transaction, outgoing.sms, recipients);
  return recipients.length;
}
