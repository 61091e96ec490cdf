import {applyUnsentLogs} from '@kushalam/domain/medications/doseLogs';
import {
  planReminders,
  type PlannedReminder,
} from '@kushalam/domain/medications/planReminders';
import {isUnfinished} from '@kushalam/domain/medications/schedule';
import {fromIndiaTime, toIndiaDate} from '@kushalam/domain/time';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/DeviceContext';
import {useFormat} from '../useFormat';
import {useLanguage} from '../useLanguage';
import {useConsentedMembers} from '../useMembers';
import {useNow} from '../useNow';
import {useServices} from '../useServices';
import {useUnsentLogs} from './useDoseLogs';
import {useFamilyMedications} from './useMedications';
import {useReminderPermission} from './useReminderPermission';

/** Brings the phone's reminders in line with the plan at launch, on each return to the app and on every change. */
export function useReminderSync(): void {
  const {t} = useTranslation();
  const {clock, reminders} = useDevice();
  const {applyReminderPlan} = useServices();
  const format = useFormat();
  const language = useLanguage();
  const today = toIndiaDate(useNow());
  const members = useConsentedMembers();
  const {data, isStale} = useFamilyMedications();
  const medications = data?.items;
  const unsentLogs = useUnsentLogs();
  const {isGranted, requestPermission} = useReminderPermission();
  const needsReminders = medications?.some(item => isUnfinished(item, today));

  function formatBody({
    target,
    needsRenewal,
    endDate,
  }: PlannedReminder): string {
    const time = format.time(fromIndiaTime(today, target.time));
    if (needsRenewal) {
      return t('medications.reminder.renewalBody', {time});
    }
    return endDate
      ? t('medications.reminder.endDateBody', {
          time,
          date: format.date(endDate),
        })
      : t('medications.reminder.body', {time});
  }

  const syncReminders = useEffectEvent(() => {
    // A list that failed to load must not cancel what is scheduled.
    if (!medications || members.length === 0) {
      return;
    }
    const names = new Map(members.map(({id, name}) => [id, name]));
    const plan = planReminders(
      medications
        .filter(({memberId}) => names.has(memberId))
        .map(item => applyUnsentLogs(item, unsentLogs)),
      clock.now(),
      clock.getUtcOffsetMinutes(),
      reminders.limit,
    );
    // Another adult's cached medications lapse without contact, which must not stop their reminders.
    const unlistedMemberIds = [...names.keys()].filter(
      id => !medications.some(({memberId}) => memberId === id),
    );
    void applyReminderPlan(
      plan.map(reminder => ({
        id: reminder.id,
        target: reminder.target,
        trigger: reminder.trigger,
        channelName: t('medications.reminder.channel'),
        title: t('medications.reminder.title', {
          name: names.get(reminder.target.memberId),
        }),
        body: formatBody(reminder),
      })),
      isStale ? unlistedMemberIds : [],
    );
  });

  useEffect(() => {
    syncReminders();
    return clock.subscribe(() => syncReminders());
  }, [clock, medications, members, unsentLogs, language, today, isGranted]);

  useEffect(() => {
    if (needsReminders) {
      void requestPermission();
    }
  }, [needsReminders, requestPermission]);
}
