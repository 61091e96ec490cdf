import {pharmacyRoutes} from '@kushalam/domain/contract/pharmacy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Callout from '../../components/Callout';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import QuoteEditor from '../../components/medicines/QuoteEditor';
import QuoteItems from '../../components/medicines/QuoteItems';
import {useApiQuery} from '../../hooks/useApiQuery';
import {useFormat} from '../../hooks/useFormat';
import type {ScreenProps} from '../../navigation/routes';
import {hasErrorCode} from '../../utils/apiError';
import {formatArea} from '../../utils/medicineOrders';

/** The pharmacy's quote for an order: its form, or the quote once it is sent. */
export default function QuoteScreen({
  route,
}: ScreenProps<'Quote'>): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const query = useApiQuery(
    pharmacyRoutes.getQuoteRequest,
    {params: {id: route.params.bookingId}},
    {events: ['offer.changed'], persist: false},
  );
  const request = query.data;

  if (request && !request.ownQuote) {
    return <QuoteEditor key={request.id} request={request} />;
  }
  return (
    <Screen
      title={t('medicines.form.title')}
      subtitle={request && formatArea(request)}
      query={query}>
      {hasErrorCode(query.error, 'order_closed') ? (
        <EmptyState
          picture="bookings"
          title={t('medicines.request.closedTitle')}
          message={t('medicines.request.closedMessage')}
        />
      ) : (
        <QueryView query={query}>
          {({ownQuote}) =>
            ownQuote && (
              <>
                <Callout
                  tone={ownQuote.state === 'expired' ? 'mist' : 'sage'}
                  icon="schedule"
                  title={t(`medicines.request.states.${ownQuote.state}`)}
                  message={t('medicines.quote.expiry', {
                    time: format.dateTime(ownQuote.expiresAt),
                  })}
                />
                <Card tone="white">
                  <QuoteItems quote={ownQuote} />
                </Card>
              </>
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
