import type {Role} from '@kushalam/domain/roles';
import {createPhoneStorage, type PhoneStorage} from '../shared/phoneStorage';
import {
  createPhoneSettings,
  createSetting,
  type PhoneSettings,
  type Setting,
} from '../shared/settings';

export interface WorkbenchPhone {
  id: string;
  label: string;
  /** The phone opens as the first demo person who has this role. */
  defaultRole: Role;
  /** The default person's user id when the phone was last set up. */
  defaultUserId: Setting<string | null>;
  storage: PhoneStorage;
  settings: PhoneSettings;
}

function createPhone(
  id: string,
  label: string,
  defaultRole: Role,
): WorkbenchPhone {
  return {
    id,
    label,
    defaultRole,
    defaultUserId: createSetting<string | null>(
      `workbench/${id}/defaultUserId`,
      null,
    ),
    storage: createPhoneStorage(id),
    settings: createPhoneSettings(id),
  };
}

export const PHONES = [
  createPhone('left', 'Left phone', 'patient'),
  createPhone('right', 'Right phone', 'lab'),
];
