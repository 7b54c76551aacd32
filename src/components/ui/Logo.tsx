import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={colors.accent} />
      <Path
        d="M38 27v12a10 10 0 0 1-19 4.4"
        fill="none"
        stroke={colors.onFill}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Circle cx={38} cy={15.5} r={4.8} fill={colors.text} />
    </Svg>
  );
}
