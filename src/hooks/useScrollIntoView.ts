import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type RefObject,
} from 'react';
import type { View } from 'react-native';

export const ScrollToViewContext = createContext<
  ((view: View) => void) | undefined
>(undefined);

interface ScrollTarget {
  viewRef: RefObject<View | null>;
  scrollIntoView: () => void;
}

/** Scrolls the enclosing screen or sheet to the view of `viewRef` whenever `errorMessage` changes. */
export function useScrollIntoView(errorMessage?: string): ScrollTarget {
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  const scrollIntoView = useCallback(() => {
    if (viewRef.current) {
      scrollToView?.(viewRef.current);
    }
  }, [scrollToView]);

  useEffect(() => {
    if (errorMessage) {
      scrollIntoView();
    }
  }, [errorMessage, scrollIntoView]);

  return { viewRef, scrollIntoView };
}
