import {getPhoneCountry} from '@kushalam/domain/phone';
import {createFieldProblem} from '../../platform/problemError';
import type {Settings} from '../../settings';

export function assertSmsAllowed(settings: Settings, phone: string): void {
  if (
    !settings.ALLOWED_PHONE_COUNTRIES.includes(getPhoneCountry(phone) ?? '')
  ) {
    throw createFieldProblem('phone', 'phone_country_not_allowed');
  }
}
