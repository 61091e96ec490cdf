import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import type {Quote} from '@kushalam/domain/contract/pharmacy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useApiMutation} from '../../hooks/useApiMutation';
import {spacing} from '../../theme';
import {listMissingItems} from '../../utils/medicineOrders';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import Divider from '../Divider';
import ErrorText from '../ErrorText';
import Row from '../Row';
import Text from '../Text';
import PriceHeading from '../bookings/PriceHeading';
import QuoteItems from './QuoteItems';

interface QuoteCardProps {
  quote: Quote;
  isCheapest: boolean;
  canChoose: boolean;
}

export default function QuoteCard({
  quote,
  isCheapest,
  canChoose,
}: QuoteCardProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const acceptance = useApiMutation(bookingRoutes.acceptQuote);
  const {state, pharmacyName} = quote;
  const missingCount = listMissingItems(quote).length;

  return (
    <Card testID="quote" tone={state === 'expired' ? 'white' : 'cream'}>
      <PriceHeading title={pharmacyName} pricePaise={quote.totalPaise} />
      {state === 'expired' ? (
        <Badge
          tone="mist"
          icon="timer-off"
          label={t('medicines.quote.expired')}
        />
      ) : (
        <>
          <Row wrap gap={spacing.sm}>
            {state === 'accepted' && (
              <Badge
                tone="ink"
                icon="check"
                label={t('medicines.quote.chosen')}
              />
            )}
            {missingCount > 0 ? (
              <Badge
                tone="amber"
                label={t('medicines.quote.missingCount', {count: missingCount})}
              />
            ) : (
              <Badge label={t('medicines.quote.complete')} />
            )}
            {isCheapest && (
              <Badge tone="sage" label={t('medicines.quote.cheapest')} />
            )}
          </Row>
          <Divider />
          <QuoteItems quote={quote} showsTotal={false} />
          <Text variant="small" color="muted">
            {t('medicines.quote.expiry', {
              time: format.dateTime(quote.expiresAt),
            })}
          </Text>
        </>
      )}
      <ErrorText error={acceptance.error} />
      {canChoose && state === 'sent' && (
        <Button
          variant={missingCount > 0 ? 'sage' : 'primary'}
          label={t('medicines.quote.choose')}
          aria-label={`${t('medicines.quote.choose')}: ${pharmacyName}`}
          isLoading={acceptance.isPending}
          onPress={() => acceptance.mutate({params: {id: quote.id}})}
        />
      )}
    </Card>
  );
}
