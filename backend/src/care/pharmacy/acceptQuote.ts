import type {Booking, bookingRoutes} from '@kushalam/domain/contract/bookings';
import {changeBooking} from '../../bookings/journey/changeBooking';
import type {BookingContext} from '../../bookings/journey/hooks';
import {takeStep} from '../../bookings/journey/takeStep';
import type {RouteRequest} from '../../platform/http/endpoint';
import {ProblemError, requireFound} from '../../platform/problemError';
import {listQuotes} from './quotes';

export async function acceptQuote(
  context: BookingContext,
  request: RouteRequest<typeof bookingRoutes.acceptQuote>,
): Promise<Booking> {
  const quoteId = request.params.id;
  const params = requireFound(
    await context.database.queryOptional<{id: string}>(
      'SELECT booking_id AS id FROM quotes WHERE id = $1',
      [quoteId],
    ),
  );
  return changeBooking(
    context,
    {...request, params},
    async (transaction, booking) => {
      if (booking.isPaid) {
        throw new ProblemError('already_paid');
      }
      const quotes = await listQuotes(transaction, booking.id, transaction.now);
      const {state, totalPaise, expiresAt} = requireFound(
        quotes.find(({id}) => id === quoteId),
      );
      if (state === 'expired') {
        throw new ProblemError('quote_expired');
      }
      if (state === 'accepted') {
        return;
      }
      await takeStep(transaction, booking, {
        step: 'quote_accepted',
        party: 'family',
        actorId: request.user.id,
        detail: {amountPaise: totalPaise, expiresAt},
      });
      await transaction.query(
        'UPDATE quotes SET is_accepted = (id = $2) WHERE booking_id = $1',
        [booking.id, quoteId],
      );
    },
  );
}
