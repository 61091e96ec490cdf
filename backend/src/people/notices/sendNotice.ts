import type {NoticeTarget} from '@kushalam/domain/contract/notices';
import {createLocalizedText} from '@kushalam/domain/language';
import type {Transaction} from '../../platform/database';
import {publishEvents} from '../../platform/live/publishEvent';
import {enqueueMessages} from '../../platform/work/outbox';
import {getNoticeCategory} from './noticeCategories';
import {pushOutboxHandler} from './push';
import {enqueueSms, type SmsRecipient} from './sms';
import type {Message, NoticeText} from './templates';

export interface OutgoingNotice {
  /** Goes to the inbox, the socket and the Notifier. */
  notice: Message<NoticeText>;
  /** For a notice that cannot wait until the app is opened. */
  sms?: Message<string>;
  target: NoticeTarget;
  /** An account holder whom the text names. The notice is purged with that account. */
  mentionedUserId?: string;
  /** A patient whom a notice to an account names. The notice is purged with that patient. */
  mentionedPatientId?: string;
}

interface PatientContacts {
  patient: SmsRecipient | null;
  viewers: (SmsRecipient & {userId: string})[];
}

/** Stores and pushes a notice. Returns the users who have not muted its category. */
async function insertNotices(
  transaction: Transaction,
  userIds: string[],
  patientId: string | null,
  {notice, target, mentionedUserId, mentionedPatientId}: OutgoingNotice,
): Promise<string[]> {
  const title = createLocalizedText(
    language => notice.render(language).text.title,
  );
  const body = createLocalizedText(
    language => notice.render(language).text.body,
  );
  const rows = await transaction.query<{
    noticeId: string;
    userId: string;
    isMuted: boolean | null;
  }>(
    `INSERT INTO notices (user_id, patient_id, kind, title, body, target, created_at,
                          mentioned_user_id, mentioned_patient_id)
     SELECT id, $2, $3, $4, $5, $6, $7, $8, $9 FROM users WHERE id = ANY ($1) AND phone IS NOT NULL
     RETURNING id AS "noticeId", user_id AS "userId",
               (SELECT $10 = ANY (muted_categories) FROM users WHERE id = user_id) AS "isMuted"`,
    [
      userIds,
      patientId,
      notice.templateName,
      title,
      body,
      target,
      transaction.now,
      mentionedUserId,
      mentionedPatientId,
      getNoticeCategory(notice.templateName),
    ],
  );
  await publishEvents(
    transaction,
    'notice.new',
    rows.map(({noticeId, userId}) => ({
      payload: {noticeId},
      userIds: [userId],
    })),
  );
  const unmutedRows = rows.filter(row => !row.isMuted);
  await enqueueMessages(
    transaction,
    pushOutboxHandler,
    unmutedRows.map(({noticeId}) => ({noticeId})),
  );
  return unmutedRows.map(row => row.userId);
}

/** Sends a notice about each account itself. It stays visible whatever becomes of any consent. */
export async function notifyAccounts(
  transaction: Transaction,
  userIds: string[],
  outgoing: OutgoingNotice,
): Promise<void> {
  const unmutedUserIds = await insertNotices(
    transaction,
    userIds,
    null,
    outgoing,
  );
  if (outgoing.sms && unmutedUserIds.length > 0) {
    const recipients = await transaction.query<SmsRecipient>(
      'SELECT phone, language FROM users WHERE id = ANY ($1)',
      [unmutedUserIds],
    );
    await enqueueSms(transaction, outgoing.sms, recipients);
  }
}

export function notifyAccount(
  transaction: Transaction,
  userId: string,
  outgoing: OutgoingNotice,
): Promise<void> {
  return notifyAccounts(transaction, [userId], outgoing);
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
  const unmutedUserIds = await insertNotices(
    transaction,
    viewers.map(viewer => viewer.userId),
    patientId,
    outgoing,
  );
  if (!outgoing.sms) {
    return viewers.length;
  }
  const patientRecipients = patient ? [patient] : [];
  const otherViewers = viewers.filter(
    viewer => viewer.phone !== patient?.phone,
  );
  await enqueueSms(transaction, outgoing.sms, [
    ...patientRecipients,
    ...otherViewers.filter(viewer => unmutedUserIds.includes(viewer.userId)),
  ]);
  return patientRecipients.length + otherViewers.length;
}
