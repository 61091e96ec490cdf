import type {BookingType} from '../contract/bookings';
import {getEntry, type Journey} from './journey';
import {LAB_JOURNEY} from './labJourney';

export const JOURNEYS: Partial<Record<BookingType, Journey>> = {
  lab: LAB_JOURNEY,
};

export function getJourney(type: BookingType): Journey {
  return getEntry(JOURNEYS, type);
}
