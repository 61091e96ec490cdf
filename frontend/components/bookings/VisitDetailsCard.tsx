import type {Booking} from '@kushalam/domain/contract/bookings';
import type {Job} from '@kushalam/domain/contract/jobs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import VisitCard from './VisitCard';

export default function VisitDetailsCard({
  details,
}: {
  details: Booking | Job;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <VisitCard
      title={t(`bookings.byType.${details.type}.details`)}
      visit={details}
      items={details.items}
    />
  );
}
