import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../src/theme';

export function FakeViewfinder(): ReactElement {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="vignette">
          <Stop offset="0" stopColor={colors.border} />
          <Stop offset="1" stopColor={colors.background} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#vignette)" />
    </Svg>
  );
}
