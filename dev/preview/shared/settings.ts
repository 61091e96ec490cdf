import type {Unsubscribe} from '@kushalam/frontend/device/Device';

/** A value that the workbench and the phones' frames share through localStorage. */
export interface Setting<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createSetting<Value extends string | number | boolean | null>(
  key: string,
  defaultValue: Value,
): Setting<Value> {
  return {
    get: () => {
      const json = localStorage.getItem(key);
      return json === null ? defaultValue : (JSON.parse(json) as Value);
    },
    set: value => {
      localStorage.setItem(key, JSON.stringify(value));
      // The browser sends this event only to the other windows.
      window.dispatchEvent(new StorageEvent('storage', {key}));
    },
    subscribe: listener => {
      const handleStorage = (event: StorageEvent): void => {
        if (event.key === key) {
          listener();
        }
      };
      window.addEventListener('storage', handleStorage);
      return () => window.removeEventListener('storage', handleStorage);
    },
  };
}

/** How far the dev server's clock is ahead of this computer's. */
export const clockOffsetMs = createSetting<number>('clockOffsetMs', 0);

export interface PhoneSettings {
  isAirplaneMode: Setting<boolean>;
  hasDialler: Setting<boolean>;
  /** Calls use colour bars and a tone, not this computer's camera and microphone. */
  usesTestPattern: Setting<boolean>;
  /** An IANA name, or null for the browser's time zone. */
  timeZone: Setting<string | null>;
}

export function createPhoneSettings(phoneId: string): PhoneSettings {
  const prefix = `${phoneId}/settings/`;
  return {
    isAirplaneMode: createSetting<boolean>(`${prefix}isAirplaneMode`, false),
    hasDialler: createSetting<boolean>(`${prefix}hasDialler`, true),
    usesTestPattern: createSetting<boolean>(`${prefix}usesTestPattern`, false),
    timeZone: createSetting<string | null>(`${prefix}timeZone`, null),
  };
}
