import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { colors, illustrationColors, typography } from '../../../theme';
import { Illustration, QrCodeShape } from '../../ui';

/** The left edge and the width of each part of the number. */
const PARTS = [
  { x: 78, width: 28 },
  { x: 114, width: 84 },
  { x: 206, width: 32 },
  { x: 246, width: 18 },
];

/** A tax slip with the four parts of its eL number framed and numbered as the form's fields are. */
export function ElNumberIllustration(): ReactElement {
  return (
    <Illustration width={330} height={136} compactScale={0.8}>
      <Rect width={330} height={136} rx={10} fill={illustrationColors.cream} />
      <Path
        d="M286 0v136"
        stroke={illustrationColors.sand}
        strokeDasharray="4 4"
      />
      <Path
        d="M18 18h84M190 18h78M298 18h20M298 36h20M18 96h120"
        stroke={illustrationColors.sand}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path
        d="M16 117h104"
        stroke={colors.paperMuted}
        strokeWidth={18}
        strokeDasharray="3 3 1.5 3 4.5 1.5"
      />
      <QrCodeShape transform="translate(238 92) scale(1.4)" />
      <Rect
        x={12}
        y={44}
        width={264}
        height={36}
        rx={8}
        fill={colors.paper}
        stroke={colors.paperAccent}
        strokeWidth={3}
      />
      <Text
        x={22}
        y={68}
        fill={colors.onFill}
        fontFamily={typography.labelBold.fontFamily}
        fontSize={15}
      >
        eL番号
      </Text>
      {PARTS.map(({ x, width }, index) => (
        <G key={x}>
          <Rect
            x={x}
            y={60}
            width={width}
            height={8}
            rx={2}
            fill={colors.paperMuted}
          />
          <Circle cx={x + width / 2} cy={43} r={11} fill={colors.paperAccent} />
          <Text
            x={x + width / 2}
            y={48}
            fill={colors.paper}
            fontFamily={typography.number.fontFamily}
            fontSize={14}
            textAnchor="middle"
          >
            {index + 1}
          </Text>
        </G>
      ))}
    </Illustration>
  );
}
