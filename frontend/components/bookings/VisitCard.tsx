import type {ComponentProps, ReactElement, ReactNode} from 'react';
import Card from '../Card';
import Divider from '../Divider';
import Text from '../Text';
import PriceList, {type PricedItem} from './PriceList';
import VisitFacts from './VisitFacts';

interface VisitCardProps extends ComponentProps<typeof VisitFacts> {
  title: string;
  items: PricedItem[];
  /** Further facts. */
  children?: ReactNode;
}

export default function VisitCard({
  title,
  visit,
  items,
  children,
}: VisitCardProps): ReactElement {
  return (
    <Card tone="white">
      <Text variant="heading" headingLevel={2}>
        {title}
      </Text>
      <VisitFacts visit={visit} />
      {children}
      <Divider />
      <PriceList items={items} />
    </Card>
  );
}
