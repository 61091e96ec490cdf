import type {BookingType} from '@kushalam/domain/contract/bookings';
import type {ProviderRole} from '@kushalam/domain/roles';
import {CONSULT_NOW_PARTS, CONSULT_PARTS} from '../consults/consultParts';
import {HOME_CARE_PARTS} from '../homeCare/homeCareParts';
import {LAB_PARTS} from '../labs/labParts';
import {MEDICINE_PARTS} from '../medicines/medicineParts';
import type {BookingParts} from './bookingParts';

export const PARTS_BY_TYPE: Record<BookingType, BookingParts> = {
  consult: CONSULT_PARTS,
  consult_now: CONSULT_NOW_PARTS,
  lab: LAB_PARTS,
  home_care: HOME_CARE_PARTS,
  medicine: MEDICINE_PARTS,
};

/** The booking type whose parts and texts make up each role's Provider Home. */
export const TYPE_BY_ROLE = {
  doctor: 'consult',
  nutritionist: 'consult',
  lab: 'lab',
  care_assistant: 'home_care',
  pharmacy: 'medicine',
} as const satisfies Record<ProviderRole, BookingType>;
