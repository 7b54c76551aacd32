import {
  useIsFocused,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';

/**
 * While `isActive`, calls `onLeave` instead of closing the screen. A covered screen does
 * close, because it would otherwise block the result of a payment that a link opened above it.
 */
export function useBackGuard(
  isActive: boolean,
  onLeave: (action: NavigationAction) => void
): void {
  const isFocused = useIsFocused();
  usePreventRemove(isActive && isFocused, ({ data }) => onLeave(data.action));
}
