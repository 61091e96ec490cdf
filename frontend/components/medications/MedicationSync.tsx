import {getReminderTime} from '@kushalam/domain/medications/planReminders';
import {useEffect, type ReactElement} from 'react';
import {useDevice} from '../../device/DeviceContext';
import {useDoseLogSync} from '../../hooks/medications/useDoseLogs';
import {useReminderSync} from '../../hooks/medications/useReminderSync';
import {useServices} from '../../hooks/useServices';
import {navigationRef} from '../../navigation/navigationRef';

function FamilyMedicationSync(): null {
  const {reminders, clock} = useDevice();
  useDoseLogSync();
  useReminderSync();
  useEffect(
    () =>
      reminders.subscribeToTaps(({memberId, time}) =>
        navigationRef.navigate('Dose', {
          memberId,
          scheduledAt: getReminderTime(time, clock.now()).toISOString(),
        }),
      ),
    [reminders, clock],
  );
  return null;
}

/** Keeps a family's reminders and dose logs in step, and cancels the reminders for anybody else. */
export default function MedicationSync({
  isFamily,
}: {
  isFamily: boolean;
}): ReactElement | null {
  const {applyReminderPlan} = useServices();
  // Not an unmount cleanup, which would also run when the app closes.
  useEffect(() => {
    if (!isFamily) {
      void applyReminderPlan([]);
    }
  }, [isFamily, applyReminderPlan]);
  return isFamily ? <FamilyMedicationSync /> : null;
}
