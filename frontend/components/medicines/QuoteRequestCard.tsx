import type {QuoteRequest} from '@kushalam/domain/contract/pharmacy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBookingFormat} from '../../hooks/bookings/useBookingFormat';
import {formatArea} from '../../utils/medicineOrders';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';

interface QuoteRequestCardProps {
  request: QuoteRequest;
  onOpen: () => void;
}

export default function QuoteRequestCard({
  request,
  onOpen,
}: QuoteRequestCardProps): ReactElement {
  const {t} = useTranslation();
  const format = useBookingFormat();
  const {lines, prescriptionFile, ownQuote} = request;
  const summary = (
    <>
      {lines.length > 0 && (
        <Text variant="bodyStrong" numberOfLines={3}>
          {lines.map(({name}) => name).join(', ')}
        </Text>
      )}
      {prescriptionFile && (
        <Badge
          icon="description"
          label={t('medicines.request.hasPrescription')}
        />
      )}
      <Text>{formatArea(request)}</Text>
    </>
  );

  return ownQuote ? (
    <Card testID="quote-request" tone="white" onPress={onOpen}>
      {summary}
      <Text
        variant="smallStrong"
        color={ownQuote.state === 'expired' ? 'muted' : 'forest'}>
        {`${format.money(ownQuote.totalPaise)} · ${t(`medicines.request.states.${ownQuote.state}`)}`}
      </Text>
    </Card>
  ) : (
    <Card testID="quote-request">
      {summary}
      <Text variant="small" color="muted">
        {t('jobs.offer.acceptBy', {time: format.deadline(request.closesAt)})}
      </Text>
      <Button
        label={t('medicines.request.open')}
        aria-label={`${t('medicines.request.open')}: ${request.locality}`}
        onPress={onOpen}
      />
    </Card>
  );
}
