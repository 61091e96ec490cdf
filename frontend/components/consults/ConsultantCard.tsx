import type {Booking} from '@kushalam/domain/contract/bookings';
import type {ReactElement} from 'react';
import Card from '../Card';
import ConsultantSummary from './ConsultantSummary';

/** The family reaches a doctor by call room or chat, so this card has no phone number. */
export default function ConsultantCard({
  booking,
}: {
  booking: Booking;
}): ReactElement | null {
  const consultant = booking.consult?.consultant;
  return consultant ? (
    <Card>
      <ConsultantSummary consultant={consultant} />
    </Card>
  ) : null;
}
