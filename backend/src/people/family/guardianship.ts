import {formatDate} from '@kushalam/domain/dateFormat';
import {createLocalizedText} from '@kushalam/domain/language';
import {
  addMinutes,
  DAY_MINUTES,
  getAdulthoodStart,
  isAdult,
  toIndiaDate,
} from '@kushalam/domain/time';
import type {Transaction} from '../../platform/database';
import type {Sweep} from '../../platform/work/sweep';
import type {Settings} from '../../settings';
import {notifyAccount} from '../notices/sendNotice';
import {createMessage} from '../notices/templates';
import {lockMember, type MemberLink} from './memberLink';
import {guardianshipEndedNotice, guardianshipEndingNotice} from './messages';
import {sendConsentRequest} from './sendConsentRequest';
import {notifyOwner, setConsent} from './setConsent';

const ADVANCE_NOTICE_MINUTES = 30 * DAY_MINUTES;

export async function setGuardianshipDueTime(
  transaction: Transaction,
  memberId: string,
  dueAt: Date | null,
): Promise<void> {
  await transaction.query(
    'UPDATE members SET guardianship_due_at = $2 WHERE id = $1',
    [memberId, dueAt],
  );
}

export async function startGuardianship(
  transaction: Transaction,
  member: MemberLink,
): Promise<void> {
  await setConsent(transaction, member, {
    consent: 'not_required',
    actorId: member.ownerId,
  });
  await setGuardianshipDueTime(
    transaction,
    member.id,
    addMinutes(getAdulthoodStart(member.dob), -ADVANCE_NOTICE_MINUTES),
  );
}

async function sendAdvanceNotice(
  transaction: Transaction,
  member: MemberLink,
): Promise<void> {
  const adulthoodStart = getAdulthoodStart(member.dob);
  const date = createLocalizedText(language =>
    formatDate(toIndiaDate(adulthoodStart), language),
  );
  await notifyAccount(transaction, member.ownerId, {
    notice: createMessage(guardianshipEndingNotice, {
      patientName: member.name,
      date,
    }),
    target: {type: 'family'},
    mentionedPatientId: member.patientId,
  });
  await setGuardianshipDueTime(transaction, member.id, adulthoodStart);
}

async function endGuardianship(
  transaction: Transaction,
  settings: Settings,
  member: MemberLink,
): Promise<void> {
  await setConsent(transaction, member, {consent: 'pending', actorId: null});
  await setGuardianshipDueTime(transaction, member.id, null);
  await notifyOwner(transaction, member, guardianshipEndedNotice);
  if (member.phone) {
    await sendConsentRequest(transaction, settings, member, member.phone);
  }
}

export function createGuardianshipSweep(settings: Settings): Sweep {
  return {
    table: 'members',
    dueColumn: 'guardianship_due_at',
    async processRow(transaction, memberId) {
      const member = await lockMember(transaction, memberId);
      if (isAdult(member.dob, transaction.now)) {
        await endGuardianship(transaction, settings, member);
      } else {
        await sendAdvanceNotice(transaction, member);
      }
    },
  };
}
