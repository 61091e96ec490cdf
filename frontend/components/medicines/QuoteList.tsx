import type {Booking} from '@kushalam/domain/contract/bookings';
import type {ReactNode} from 'react';
import {findCheapestQuote} from '../../utils/medicineOrders';
import QuoteCard from './QuoteCard';

/** The quotes that the family compares until it pays. */
export default function QuoteList({
  booking: {status, order, actions},
}: {
  booking: Booking;
}): ReactNode {
  if (status !== 'created' || !order) {
    return null;
  }
  const cheapestQuote = findCheapestQuote(order);
  return order.quotes.map(quote => (
    <QuoteCard
      key={quote.id}
      quote={quote}
      isCheapest={quote === cheapestQuote}
      canChoose={actions.includes('choose_quote')}
    />
  ));
}
