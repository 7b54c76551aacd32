import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, type RectProps } from 'react-native-svg';
import { colors, illustrationColors } from '../../../theme';

interface ShapeProps {
  /** An SVG transform that positions and scales the shape. */
  transform: string;
}

export function PhoneShape(bounds: RectProps): ReactElement {
  return (
    <Rect
      {...bounds}
      fill={illustrationColors.screen}
      stroke={illustrationColors.outline}
      strokeWidth={3}
    />
  );
}

/** 88 × 83. */
export function BankShape({ transform }: ShapeProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M44 0l44 26H0z" fill={colors.accent} />
      <Circle cx={44} cy={16} r={4} fill={colors.accentSurface} />
      <Path
        d="M14 32v38M34 32v38M54 32v38M74 32v38"
        stroke={illustrationColors.paleBlue}
        strokeWidth={9}
      />
      <Rect y={74} width={88} height={9} rx={3} fill={colors.accent} />
    </G>
  );
}

/** 86 × 81. */
export function StoreShape({ transform }: ShapeProps): ReactElement {
  return (
    <G transform={transform}>
      <Rect
        x={6}
        y={20}
        width={74}
        height={61}
        rx={5}
        fill={illustrationColors.cream}
      />
      <Rect
        x={15}
        y={42}
        width={22}
        height={39}
        rx={3}
        fill={illustrationColors.brown}
      />
      <Rect x={45} y={42} width={26} height={20} rx={3} fill={colors.cyan} />
      <Path
        d="M8 0h70l8 22a10.75 10.75 0 0 1-21.5 0 10.75 10.75 0 0 1-21.5 0 10.75 10.75 0 0 1-21.5 0A10.75 10.75 0 0 1 0 22z"
        fill={colors.amber}
      />
      <Path
        d="M26 0h17v22a10.75 10.75 0 0 1-21.5 0zM60 0h18l8 22a10.75 10.75 0 0 1-21.5 0z"
        fill={colors.paper}
      />
    </G>
  );
}

/** 24 × 24. */
export function QrCodeShape({ transform }: ShapeProps): ReactElement {
  return (
    <G transform={transform} fill={colors.onFill}>
      <Path
        fillRule="evenodd"
        d="M0 0h10v10H0zM2 2v6h6V2zM14 0h10v10H14zM16 2v6h6V2zM0 14h10v10H0zM2 16v6h6v-6z"
      />
      <Path d="M3.5 3.5h3v3h-3zM17.5 3.5h3v3h-3zM3.5 17.5h3v3h-3zM14 14h4v4h-4zM20 14h4v2h-4zM18 18h3v3h-3zM14 21h3v3h-3zM21 21h3v3h-3z" />
    </G>
  );
}

/** 36 × 36. */
export function CoinShape({ transform }: ShapeProps): ReactElement {
  return (
    <G transform={transform}>
      <Circle cx={18} cy={18} r={18} fill={colors.amber} />
      <Path
        d="M13 10.5l5 7.5 5-7.5M18 18v8M13.5 18.5h9M13.5 22.5h9"
        fill="none"
        stroke={colors.onFill}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
