import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, spacing } from '../../theme';
import { RevealingScrollView } from './RevealingScrollView';

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  header?: ReactNode;
  /** Stays at the bottom, clear of the keyboard and the safe area. With large text it follows the content, which it would otherwise cover. */
  footer?: ReactNode;
  /** Set it to false if `children` has its own list. */
  isScrollable?: boolean;
  /** Centres short content vertically. */
  isCentered?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isCentered,
  refreshControl,
  children,
}: ScreenProps): ReactElement {
  const bottomInset = {
    paddingBottom: Math.max(useSafeAreaInsets().bottom, spacing.md),
  };
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isContentClipped = contentHeight - spacing.xs > viewportHeight;
  const isFooterInline = useIsLargeText() && isScrollable;
  const hasFixedFooter = Boolean(footer) && !isFooterInline;

  return (
    <View style={styles.screen}>
      {header}
      {isScrollable ? (
        <RevealingScrollView
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            isCentered && styles.centeredContent,
            !hasFixedFooter && bottomInset,
          ]}
          onLayout={({ nativeEvent }) =>
            setViewportHeight(nativeEvent.layout.height)
          }
          onContentSizeChange={(_, height) => setContentHeight(height)}
        >
          {children}
          {isFooterInline && footer ? (
            <View style={styles.inlineFooter}>{footer}</View>
          ) : null}
        </RevealingScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {hasFixedFooter && (
        <View
          style={[
            styles.footer,
            isContentClipped && styles.dividedFooter,
            bottomInset,
          ]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  centeredContent: { justifyContent: 'center', paddingBottom: spacing.xxl },
  footer: {
    borderTopColor: colors.background,
    borderTopWidth: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
  dividedFooter: { borderTopColor: colors.border },
  inlineFooter: { gap: spacing.sm, marginTop: 'auto' },
});
