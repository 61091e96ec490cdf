import type {Booking} from '@kushalam/domain/contract/bookings';
import type {Job} from '@kushalam/domain/contract/jobs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findAcceptedQuote} from '../../utils/medicineOrders';
import Card from '../Card';
import Divider from '../Divider';
import Text from '../Text';
import AttachmentList from '../bookings/AttachmentList';
import VisitFacts from '../bookings/VisitFacts';
import OrderLines from './OrderLines';
import QuoteItems from './QuoteItems';

export default function OrderDetailsCard({
  details,
}: {
  details: Booking | Job;
}): ReactElement {
  const {t} = useTranslation();
  const {lines = [], prescription} = details.order ?? {};
  const paidQuote = details.status !== 'created' && findAcceptedQuote(details);
  return (
    <>
      <Card tone="white">
        <Text variant="heading" headingLevel={2}>
          {t('bookings.byType.medicine.details')}
        </Text>
        <VisitFacts visit={details} />
        {(paidQuote || lines.length > 0) && <Divider />}
        {paidQuote ? (
          <QuoteItems quote={paidQuote} />
        ) : (
          <OrderLines lines={lines} />
        )}
      </Card>
      {prescription && <AttachmentList attachments={[prescription]} />}
    </>
  );
}
