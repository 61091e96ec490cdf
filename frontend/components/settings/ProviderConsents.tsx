import type {ReactElement} from 'react';
import {useConsents} from '../../hooks/useConsents';
import ConsentsRow from '../family/ConsentsRow';
import ListGroup from '../ListGroup';

/** A provider has no Family tab, but may have given a relative a consent code from their number. */
export default function ProviderConsents(): ReactElement | null {
  const {data} = useConsents();
  if (!data?.items.length) {
    return null;
  }
  return (
    <ListGroup>
      <ConsentsRow />
    </ListGroup>
  );
}
