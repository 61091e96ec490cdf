import {useEffect, useRef, type RefObject} from 'react';
import type {ScrollView} from 'react-native';

/** Returns a ref whose scroll view goes to the top whenever `resetKey` changes. */
export function useScrollReset(
  resetKey: string | undefined,
): RefObject<ScrollView | null> {
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    scrollView.current?.scrollTo({y: 0, animated: false});
  }, [resetKey]);
  return scrollView;
}
