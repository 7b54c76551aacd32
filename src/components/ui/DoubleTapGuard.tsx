import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createStore, useStore } from 'zustand';

const GUARD_DURATION_MS = 400;
/** Less than the distance between the centres of two adjacent controls. */
const GUARD_DISTANCE = 32;

interface Position {
  x: number;
  y: number;
}

interface TapState {
  latestTap: Position | undefined;
  isGuarded: boolean;
}

const tapStore = createStore<TapState>(() => ({
  latestTap: undefined,
  isGuarded: false,
}));

/** A press by a screen reader or a keyboard has no position. */
function getPosition(event?: GestureResponderEvent): Position | undefined {
  return event?.nativeEvent.pageX
    ? { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY }
    : undefined;
}

function isNearby(first: Position, second: Position): boolean {
  return (
    Math.abs(first.x - second.x) < GUARD_DISTANCE &&
    Math.abs(first.y - second.y) < GUARD_DISTANCE
  );
}

/** Records the press, or returns false if it is the second tap of a double tap. */
export function acceptTap(
  event: GestureResponderEvent,
  isRepeatable = false
): boolean {
  const tap = getPosition(event);
  const { latestTap, isGuarded } = tapStore.getState();
  if (isGuarded && tap && latestTap && isNearby(tap, latestTap)) {
    return false;
  }
  tapStore.setState({ latestTap: tap, isGuarded: !isRepeatable });
  return true;
}

/** For a repeatable control whose latest press opens another step, such as a PIN's last digit. */
export function guardLatestTap(): void {
  tapStore.setState({ isGuarded: true });
}

/**
 * Covers the latest tap, so that a second one reaches no text field either, and ends the guard.
 * Its timer starts after the render that the tap caused, however slow. Each window needs one.
 */
export function DoubleTapGuard(): ReactElement | null {
  const tap = useStore(tapStore, (state) =>
    state.isGuarded ? state.latestTap : undefined
  );

  useEffect(() => {
    if (!tap) {
      return undefined;
    }
    const timer = setTimeout(
      () => tapStore.setState({ isGuarded: false }),
      GUARD_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [tap]);

  return tap ? (
    <View
      collapsable={false}
      style={[styles.cover, { left: tap.x, top: tap.y }]}
    />
  ) : null;
}

const styles = StyleSheet.create({
  cover: {
    height: 2 * GUARD_DISTANCE,
    margin: -GUARD_DISTANCE,
    position: 'absolute',
    width: 2 * GUARD_DISTANCE,
  },
});
