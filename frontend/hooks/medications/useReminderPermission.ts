import {useQuery} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';
import {useDevice} from '../../device/DeviceContext';

interface ReminderPermission {
  /** Undefined until the system has answered. */
  isGranted: boolean | undefined;
  requestPermission: () => Promise<void>;
}

export function useReminderPermission(): ReminderPermission {
  const {reminders, clock} = useDevice();
  const {data, refetch} = useQuery({
    queryKey: ['reminderPermission'],
    queryFn: () => reminders.hasPermission(),
    meta: {persist: false},
  });
  // The clock also signals a return to the app, such as from the system settings.
  useEffect(() => clock.subscribe(() => void refetch()), [clock, refetch]);

  const requestPermission = useCallback(async () => {
    await reminders.requestPermission();
    await refetch();
  }, [reminders, refetch]);
  return {isGranted: data, requestPermission};
}
