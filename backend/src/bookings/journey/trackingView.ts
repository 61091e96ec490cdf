import {getBookingTitle} from '@kushalam/domain/bookings/describeStep';
import {getJourney} from '@kushalam/domain/bookings/journeys';
import type {JourneyItem} from '@kushalam/domain/bookings/journeyState';
import {getNextStep, getStageText} from '@kushalam/domain/bookings/timeline';
import {formatAddress} from '@kushalam/domain/contract/addresses';
import type {
  BookingItem,
  Tracking,
  VisitDetails,
} from '@kushalam/domain/contract/bookings';
import type {StoredBooking} from './storedBooking';

// The parts of a response that the family and the provider share.

export function toTracking(booking: StoredBooking): Tracking {
  const journey = getJourney(booking.type);
  return {
    id: booking.id,
    reference: booking.reference,
    type: booking.type,
    status: booking.status,
    title: getBookingTitle(booking.items),
    statusLabel: getStageText(journey, booking).label,
    patientName: booking.patientName,
    startsAt: journey.isOnDemand ? null : booking.startsAt.toISOString(),
    endsAt: journey.isOnDemand ? null : booking.endsAt.toISOString(),
    nextStep: getNextStep(journey, booking),
    recordId: booking.recordId,
  };
}

function getItemState(item: JourneyItem): BookingItem['state'] {
  if (item.isDelivered) {
    return 'delivered';
  }
  if (item.isRefunded) {
    return 'refunded';
  }
  return item.isForfeited ? 'forfeited' : 'pending';
}

export function toVisitDetails({
  items,
  address,
  preparation,
  notes,
}: StoredBooking): VisitDetails {
  return {
    items: items.map(item => ({
      id: item.id,
      name: item.name,
      pricePaise: item.pricePaise,
      state: getItemState(item),
    })),
    address: address && formatAddress(address),
    landmark: address?.landmark || null,
    preparation,
    notes: notes || null,
  };
}
