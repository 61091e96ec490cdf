import type {Tracking, VisitDetails} from '@kushalam/domain/contract/bookings';
import {joinDetails} from '@kushalam/domain/text';
import type {ReactElement} from 'react';
import {useBookingFormat} from '../../hooks/bookings/useBookingFormat';
import type {IconName} from '../../theme';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';

interface VisitFactsProps {
  visit: Partial<
    Pick<Tracking, 'startsAt' | 'endsAt'> &
      Pick<VisitDetails, 'address' | 'landmark' | 'notes'>
  >;
}

/** A visit's time, address and notes, as rows for a card. */
export default function VisitFacts({visit}: VisitFactsProps): ReactElement {
  const format = useBookingFormat();
  const facts: {icon: IconName; text?: string | null}[] = [
    {icon: 'event', text: format.window(visit)},
    {icon: 'place', text: joinDetails([visit.address, visit.landmark])},
    {icon: 'notes', text: visit.notes},
  ];
  return (
    <>
      {facts
        .filter(fact => fact.text)
        .map(({icon, text}) => (
          <Row key={icon} align="flex-start">
            <Icon name={icon} size={22} color="forest" />
            <Text>{text}</Text>
          </Row>
        ))}
    </>
  );
}
