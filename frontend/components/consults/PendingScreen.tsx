import type {ReactElement} from 'react';
import QueryView, {type QueryStatus} from '../QueryView';
import Screen from '../Screen';

interface PendingScreenProps {
  title: string;
  query: QueryStatus;
}

/** The loading or error state of a screen whose form needs the query's data first. */
export default function PendingScreen({
  title,
  query,
}: PendingScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
