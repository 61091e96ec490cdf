import {bookingRoutes, type Booking} from '@kushalam/domain/contract/bookings';
import {buildPath} from '@kushalam/domain/contract/route';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useDevice} from '../../device/DeviceContext';
import {useServices} from '../useServices';

/** Downloads the visit's iCalendar file and opens the share sheet with it. */
export function useCalendarExport(
  booking: Booking,
): UseMutationResult<void, Error, void> {
  const {client} = useServices();
  const {files, sharing} = useDevice();
  return useMutation({
    async mutationFn() {
      const {uri} = await client.transfer(
        buildPath(bookingRoutes.getBookingCalendar, {id: booking.id}),
        request =>
          files.downloadFile({
            ...request,
            key: `${booking.memberId}/${booking.id}/calendar`,
          }),
      );
      if (uri) {
        await sharing.shareFile({
          uri,
          name: `${booking.reference}.ics`,
          mimeType: 'text/calendar',
        });
      }
    },
  });
}
