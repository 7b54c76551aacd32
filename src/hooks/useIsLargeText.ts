import { useWindowDimensions } from 'react-native';
import { maxFontScales } from '../theme';

/** True at the accessibility text sizes, where a row has no room for two texts side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > maxFontScales.compact;
}
