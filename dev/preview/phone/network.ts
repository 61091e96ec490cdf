import type {Network} from '@kushalam/frontend/device/Device';
import type {PhoneSettings} from '../shared/settings';

export function createNetwork({isAirplaneMode}: PhoneSettings): Network {
  const isOnline = (): boolean => navigator.onLine && !isAirplaneMode.get();
  return {
    isOnline,
    subscribe: listener => {
      const handleChange = (): void => listener(isOnline());
      const unsubscribe = isAirplaneMode.subscribe(handleChange);
      window.addEventListener('online', handleChange);
      window.addEventListener('offline', handleChange);
      return () => {
        unsubscribe();
        window.removeEventListener('online', handleChange);
        window.removeEventListener('offline', handleChange);
      };
    },
  };
}
