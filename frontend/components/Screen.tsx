import type {ReactElement, ReactNode} from 'react';
import type {QueryStatus} from './QueryView';
import ScreenFrame from './ScreenFrame';
import ScreenHeader, {type ScreenHeaderProps} from './ScreenHeader';
import ScrollBody from './ScrollBody';

interface ScreenProps extends ScreenHeaderProps {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Refetched by a pull, and dated on the offline line. */
  query?: QueryStatus;
  isScrollable?: boolean;
  children: ReactNode;
}

export default function Screen({
  footer,
  query,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  return (
    <ScreenFrame
      header={<ScreenHeader {...headerProps} />}
      footer={footer}
      query={query}>
      {isScrollable ? (
        <ScrollBody onRefresh={query?.refetch}>{children}</ScrollBody>
      ) : (
        children
      )}
    </ScreenFrame>
  );
}
