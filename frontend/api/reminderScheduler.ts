import {isMemberReminder} from '@kushalam/domain/medications/planReminders';
import type {Reminder, Reminders} from '../device/reminders';

/**
 * Makes `plan` the phone's only scheduled reminders. Does nothing while one of `keptMemberIds` has a
 * reminder, because `plan` leaves no room for it. Never rejects.
 */
export type ApplyReminderPlan = (
  plan: Reminder[],
  keptMemberIds?: string[],
) => Promise<void>;

export function createReminderScheduler(
  reminders: Reminders,
): ApplyReminderPlan {
  let latestPlan: Reminder[] = [];
  let lastRun = Promise.resolve();

  // A delivered reminder names its patient, so it must not outlast consent or the session.
  async function dismissUnplannedMembers(plan: Reminder[]): Promise<void> {
    const deliveredIds = await reminders.listDeliveredIds();
    await Promise.all(
      deliveredIds
        .filter(
          id => !plan.some(({target}) => isMemberReminder(id, target.memberId)),
        )
        .map(id => reminders.dismissReminder(id)),
    );
  }

  async function applyPlan(
    plan: Reminder[],
    keptMemberIds: string[],
  ): Promise<void> {
    const scheduledIds = await reminders.listScheduledIds();
    if (
      scheduledIds.some(id =>
        keptMemberIds.some(memberId => isMemberReminder(id, memberId)),
      )
    ) {
      return;
    }
    // Cancelling comes first, to stay within the system's limit.
    await Promise.all(
      scheduledIds
        .filter(id => !plan.some(reminder => reminder.id === id))
        .map(id => reminders.cancelReminder(id)),
    );
    // An unchanged reminder is scheduled again: Android drops its alarm on a force stop and still lists it.
    await Promise.all(
      plan.map(reminder => reminders.scheduleReminder(reminder)),
    );
    await dismissUnplannedMembers(plan);
  }

  // Runs are serial, so that an earlier plan cannot overtake a sign-out.
  return (plan, keptMemberIds = []) => {
    latestPlan = plan;
    lastRun = lastRun
      .then(() =>
        plan === latestPlan ? applyPlan(plan, keptMemberIds) : undefined,
      )
      .catch((error: unknown) =>
        console.warn('Scheduling reminders failed', error),
      );
    return lastRun;
  };
}
