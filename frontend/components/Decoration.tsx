import type {PropsWithChildren, ReactNode} from 'react';
import {useIsLargeText} from '../hooks/useIsLargeText';

/** An icon or avatar beside text. Large text needs its width to keep words whole, so it is then omitted. */
export default function Decoration({children}: PropsWithChildren): ReactNode {
  return useIsLargeText() ? null : children;
}
