import type {ReactElement} from 'react';
import LoadingState from '../../components/LoadingState';
import StandaloneFrame from '../../components/StandaloneFrame';

export default function StartupScreen(): ReactElement {
  return (
    <StandaloneFrame>
      <LoadingState />
    </StandaloneFrame>
  );
}
