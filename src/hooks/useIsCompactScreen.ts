import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

/** True on a short phone, and with large text. */
export function useIsCompactScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
