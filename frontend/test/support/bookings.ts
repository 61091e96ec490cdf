import type {Booking} from '@kushalam/domain/contract/bookings';
import {createLocalizedText} from '@kushalam/domain/language';
import {FATHER} from './people';
import {START_TIME} from './testDevice';

export const LAB_BOOKING: Booking = {
  id: '00000000-0000-4000-8000-000000000021',
  reference: 'K7M4-92QD',
  type: 'lab',
  status: 'sample_collected',
  group: 'upcoming',
  title: createLocalizedText(() => 'Diabetes panel'),
  statusLabel: createLocalizedText(() => 'Sample collected'),
  headline: createLocalizedText(() => 'The lab is testing the sample'),
  patientName: FATHER.name,
  memberId: FATHER.id,
  isPayerView: false,
  amountPaise: 74900,
  createdAt: START_TIME,
  startsAt: null,
  endsAt: null,
  window: null,
  progress: {completed: 5, total: 7},
  nextStep: null,
  timeline: [],
  actions: [],
  items: [],
  preparation: [],
  address: null,
  addressId: null,
  landmark: null,
  notes: null,
  provider: null,
  providerId: null,
  payment: null,
  receipt: null,
  recordId: null,
  refundQuote: null,
};
