import type {Language} from '@kushalam/domain/language';
import type {Sms} from '../../adapters';
import type {Transaction} from '../../platform/database';
import {enqueueMessages, type OutboxHandler} from '../../platform/work/outbox';
import type {Message} from './templates';

export interface SmsRecipient {
  phone: string;
  language: Language;
  /** If set, the SMS is sent only while this member link has access. */
  memberId?: string;
}

type SmsContent = Omit<Sms, 'idempotencyKey'>;

export function renderSms(
  message: Message<string>,
  {phone, language}: SmsRecipient,
): SmsContent {
  return {
    to: phone,
    template: message.templateName,
    language,
    ...message.render(language),
  };
}

export const smsOutboxHandler: OutboxHandler<{
  content: SmsContent;
  memberId?: string;
}> = {
  kind: 'sms',
  async deliver({database, smsSender}, {content, memberId}, messageId) {
    const isAllowed =
      !memberId ||
      (
        await database.queryBatched(
          'SELECT member_id FROM patient_access WHERE member_id = $1::uuid',
          [memberId],
        )
      ).length > 0;
    if (isAllowed) {
      await smsSender.sendSms({...content, idempotencyKey: messageId});
    }
  },
};

export function enqueueSms(
  transaction: Transaction,
  message: Message<string>,
  recipients: SmsRecipient[],
): Promise<void> {
  return enqueueMessages(
    transaction,
    smsOutboxHandler,
    recipients.map(recipient => ({
      content: renderSms(message, recipient),
      memberId: recipient.memberId,
    })),
  );
}
