import type {Booking} from '@kushalam/domain/contract/bookings';
import {formatPhone} from '@kushalam/domain/phone';
import type {ReactElement} from 'react';
import ContactCard from './ContactCard';

export default function ProviderContactCard({
  booking: {provider},
}: {
  booking: Booking;
}): ReactElement | null {
  return (
    provider && (
      <ContactCard {...provider} caption={formatPhone(provider.phone)} />
    )
  );
}
