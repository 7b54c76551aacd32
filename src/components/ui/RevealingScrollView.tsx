import { useCallback, useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { ScrollToViewContext } from '../../hooks/useScrollIntoView';
import { spacing } from '../../theme';

/** A scroll view whose descendants can call `useScrollIntoView`. */
export function RevealingScrollView(
  props: Omit<ScrollViewProps, 'onScroll'>
): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const isScheduledRef = useRef(false);

  const scrollToView = useCallback((view: View) => {
    /** Scrolls as little as possible. Of a view that does not fit, the end shows, where its error is. */
    function revealView(): void {
      isScheduledRef.current = false;
      const scrollView = scrollViewRef.current;
      scrollView
        ?.getNativeScrollRef()
        ?.measureInWindow((_left, viewportTop, _width, viewportHeight) =>
          view.measureInWindow((_viewLeft, viewTop, _viewWidth, viewHeight) => {
            const gapAbove = viewTop - viewportTop;
            const overflowBelow =
              gapAbove + viewHeight + spacing.sm - viewportHeight;
            const distance = Math.max(overflowBelow, Math.min(gapAbove, 0));
            if (distance !== 0) {
              scrollView.scrollTo({
                y: offsetRef.current + distance,
                animated: false,
              });
            }
          })
        );
    }

    // Of the views that ask within one frame, the first wins.
    if (!isScheduledRef.current) {
      isScheduledRef.current = true;
      requestAnimationFrame(revealView);
    }
  }, []);

  return (
    <ScrollToViewContext value={scrollToView}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          offsetRef.current = nativeEvent.contentOffset.y;
        }}
        {...props}
      />
    </ScrollToViewContext>
  );
}
