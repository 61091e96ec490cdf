import {notifyAccount, notifyFamily} from '../../people/notices/sendNotice';
import {
  createMessage,
  type NoticeTemplate,
} from '../../people/notices/templates';
import type {Transaction} from '../../platform/database';
import type {Sweep} from '../../platform/work/sweep';

// The notice can appear on a lock screen, so it does not quote the message.
export const unreadMessagesNotice: NoticeTemplate<'subject'> = {
  name: 'chat_message',
  en: ({subject}) => ({
    title: 'New message',
    body: `${subject} · Open the chat to read it.`,
  }),
  hi: ({subject}) => ({
    title: 'नया मैसेज',
    body: `${subject} · पढ़ने के लिए चैट खोलें।`,
  }),
  te: ({subject}) => ({
    title: 'కొత్త మెసేజ్',
    body: `${subject} · చదవడానికి చాట్ తెరవండి.`,
  }),
};

interface UnreadInbox {
  userId: string;
  threadId: string;
  isProvider: boolean;
  reference: string;
  patientId: string;
  patientName: string;
  otherUserIds: string[];
}

async function notifyUnread(
  transaction: Transaction,
  inboxId: string,
): Promise<void> {
  const inbox = await transaction.queryOptional<UnreadInbox>(
    `WITH inbox AS (
       UPDATE chat_inboxes SET notify_at = NULL, notified_sequence = last_sequence WHERE id = $1 RETURNING *
     )
     SELECT inbox.user_id AS "userId", inbox.thread_id AS "threadId", participant.member_id IS NULL AS "isProvider",
            bookings.reference, patients.id AS "patientId", patients.name AS "patientName",
            ARRAY(SELECT user_id FROM patient_access
                  WHERE patient_id = patients.id AND user_id <> inbox.user_id) AS "otherUserIds"
     FROM inbox
     JOIN booking_participants participant
       ON participant.booking_id = inbox.thread_id AND participant.user_id = inbox.user_id
     JOIN bookings ON bookings.id = inbox.thread_id
     JOIN patients ON patients.id = bookings.patient_id
     WHERE inbox.read_sequence < inbox.last_sequence`,
    [inboxId],
  );
  if (!inbox) {
    return;
  }
  const target = {type: 'thread', id: inbox.threadId} as const;
  if (inbox.isProvider) {
    // The notice outlives the provider's access to the job, so it does not name the patient.
    await notifyAccount(transaction, inbox.userId, {
      notice: createMessage(unreadMessagesNotice, {subject: inbox.reference}),
      target,
    });
  } else {
    await notifyFamily(transaction, inbox.patientId, {
      notice: createMessage(unreadMessagesNotice, {subject: inbox.patientName}),
      target,
      excludedUserIds: inbox.otherUserIds,
    });
  }
}

export const unreadMessagesSweep: Sweep = {
  table: 'chat_inboxes',
  dueColumn: 'notify_at',
  processRow: notifyUnread,
};
