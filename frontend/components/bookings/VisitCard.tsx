import type {ComponentProps, ReactElement} from 'react';
import Card from '../Card';
import Divider from '../Divider';
import Text from '../Text';
import PriceList, {type PricedItem} from './PriceList';
import VisitFacts from './VisitFacts';

interface VisitCardProps extends ComponentProps<typeof VisitFacts> {
  title: string;
  items: PricedItem[];
}

export default function VisitCard({
  title,
  visit,
  items,
}: VisitCardProps): ReactElement {
  return (
    <Card tone="white">
      <Text variant="heading" headingLevel={2}>
        {title}
      </Text>
      <VisitFacts visit={visit} />
      <Divider />
      <PriceList items={items} />
    </Card>
  );
}
