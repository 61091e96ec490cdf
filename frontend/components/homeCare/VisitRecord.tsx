import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBooking} from '../../hooks/bookings/useBookings';
import QueryView from '../QueryView';
import Text from '../Text';
import VisitFindings from './VisitFindings';

/** The body of the `vitals` record that a home care visit filed. */
export default function VisitRecord({
  bookingId,
}: {
  bookingId: string;
}): ReactElement {
  const {t} = useTranslation();
  const query = useBooking(bookingId);
  return (
    <QueryView query={query}>
      {booking => (
        <>
          <VisitFindings visit={booking} />
          <Text variant="small" color="muted">
            {t(
              booking.vitals?.length
                ? 'homeCare.record.disclaimer'
                : 'homeCare.record.noVitals',
            )}
          </Text>
        </>
      )}
    </QueryView>
  );
}
