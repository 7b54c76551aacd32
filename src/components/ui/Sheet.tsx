import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBlurEffect } from '../../hooks/useBlurEffect';
import { useSessionStore } from '../../hooks/useRuntime';
import { ScrollToViewContext } from '../../hooks/useScrollIntoView';
import { colors, radii, spacing } from '../../theme';
import { acceptTap, DoubleTapGuard } from './DoubleTapGuard';
import { RevealingScrollView } from './RevealingScrollView';
import { TitleBar } from './TitleBar';

const SLIDE_DISTANCE = 160;

interface SheetProps {
  title: string;
  /** Fills the screen and leaves scrolling to `children`. */
  isFullHeight?: boolean;
  /** While true, neither Back nor the backdrop closes the sheet. */
  isBusy?: boolean;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

/** A bottom sheet that is open while it is mounted. iOS presents one at a time, so change its content for a next step. */
export function Sheet({
  title,
  isFullHeight,
  isBusy,
  footer,
  children,
  onClose,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  // A modal has its own window, which the lock screen cannot cover.
  const isLocked = useSessionStore((state) => state.isLocked);
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  useEffect(() => offset.set(withTiming(0, { duration: 180 })), [offset]);
  // A link or a notification can open another screen below the modal.
  useBlurEffect(onClose);

  function handleClose(): void {
    if (!isBusy) {
      onClose();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={!isLocked}
      onRequestClose={handleClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + spacing.sm }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={(event) => acceptTap(event) && handleClose()}
        />
        <Animated.View
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { paddingBottom: Math.max(insets.bottom, spacing.md) },
            slideStyle,
          ]}
          onAccessibilityEscape={handleClose}
        >
          <TitleBar title={title} onClose={isBusy ? undefined : onClose} />
          {/* An error in the sheet must not scroll the screen behind it. */}
          <ScrollToViewContext value={undefined}>
            {isFullHeight ? (
              children
            ) : (
              <RevealingScrollView
                bounces={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </RevealingScrollView>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </ScrollToViewContext>
        </Animated.View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    backgroundColor: colors.backdrop,
    flex: 1,
    justifyContent: 'flex-end',
  },
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    flexShrink: 1,
    paddingTop: spacing.sm,
  },
  fullHeight: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
