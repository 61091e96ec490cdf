import type {BookingType} from '../contract/bookings';
import {CONSULT_JOURNEY, CONSULT_NOW_JOURNEY} from './consultJourney';
import {HOME_CARE_JOURNEY} from './homeCareJourney';
import type {Journey} from './journey';
import {LAB_JOURNEY} from './labJourney';
import {MEDICINE_JOURNEY} from './medicineJourney';

export const JOURNEYS: Record<BookingType, Journey> = {
  consult: CONSULT_JOURNEY,
  consult_now: CONSULT_NOW_JOURNEY,
  lab: LAB_JOURNEY,
  home_care: HOME_CARE_JOURNEY,
  medicine: MEDICINE_JOURNEY,
};

export function getJourney(type: BookingType): Journey {
  return JOURNEYS[type];
}
