import type {ReactElement} from 'react';
import EmptyState from '../EmptyState';
import QueryView, {type QueryStatus} from '../QueryView';
import Screen from '../Screen';

interface UnavailableItemScreenProps {
  title: string;
  catalogue: QueryStatus;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Replaces a checkout until its catalogue loads, or if "Book again" names an item that has left it. */
export default function UnavailableItemScreen({
  title,
  catalogue,
  message,
  ...action
}: UnavailableItemScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <QueryView query={catalogue}>
        {() => <EmptyState picture="search" title={message} {...action} />}
      </QueryView>
    </Screen>
  );
}
