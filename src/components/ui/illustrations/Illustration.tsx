import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { spacing } from '../../../theme';

interface IllustrationProps {
  /** The size of the drawing's coordinate system, and its size in points on a regular screen. */
  width: number;
  height: number;
  /** Its scale on a compact screen. */
  compactScale?: number;
  children: ReactNode;
}

/** A centred, decorative drawing that never exceeds the screen's width. */
export function Illustration({
  width,
  height,
  compactScale = 0.7,
  children,
}: IllustrationProps): ReactElement {
  const contentWidth = useWindowDimensions().width - 2 * spacing.screen;
  const isCompact = useIsCompactScreen();
  const scale = Math.min(isCompact ? compactScale : 1, contentWidth / width);
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width={width * scale}
        height={height * scale}
        viewBox={`0 0 ${width} ${height}`}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
});
