import {pharmacyRoutes} from '@kushalam/domain/contract/pharmacy';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiQuery} from '../../hooks/useApiQuery';
import Button from '../Button';
import Callout from '../Callout';
import QueryView from '../QueryView';
import SectionTitle from '../SectionTitle';
import QuoteRequestCard from './QuoteRequestCard';

/** Keeps the paid orders below the requests within reach. */
const PAGE_SIZE = 5;

/** The unpaid orders in the pharmacy's area, for Provider Home. */
export default function QuoteRequestList(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const query = useApiQuery(
    pharmacyRoutes.listQuoteRequests,
    {},
    {events: ['offer.changed']},
  );
  return (
    <>
      <SectionTitle title={t('medicines.request.title')} />
      <QueryView query={query}>
        {({items}) => (
          <>
            {items.length === 0 && (
              <Callout
                tone="white"
                icon="inbox"
                message={t('medicines.request.none')}
              />
            )}
            {items.slice(0, visibleCount).map(request => (
              <QuoteRequestCard
                key={request.id}
                request={request}
                onOpen={() =>
                  navigation.navigate('Quote', {bookingId: request.id})
                }
              />
            ))}
            {items.length > visibleCount && (
              <Button
                variant="secondary"
                label={t('common.showMore')}
                onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
              />
            )}
          </>
        )}
      </QueryView>
      <SectionTitle title={t('medicines.request.paidOrders')} />
    </>
  );
}
