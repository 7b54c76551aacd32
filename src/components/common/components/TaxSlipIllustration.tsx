import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { colors, illustrationColors } from '../../../theme';
import { Illustration, QrCodeShape } from '../../ui';

/** A tax slip with its eL-QR code framed. */
export function TaxSlipIllustration(): ReactElement {
  return (
    <Illustration width={112} height={66} compactScale={0.75}>
      <Rect width={112} height={66} rx={5} fill={illustrationColors.cream} />
      <Path
        d="M69 0v66M91.5 0v66"
        stroke={illustrationColors.sand}
        strokeWidth={0.75}
        strokeDasharray="2 2"
      />
      <Path
        d="M8 10.5h33M8 20h52M8 29h25M8 38h25M75 10.5h10M75 20h10M97.5 10.5h9M97.5 20h9"
        stroke={illustrationColors.sand}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M7.5 52.5h25.5"
        stroke={colors.paperMuted}
        strokeWidth={10.5}
        strokeDasharray="1.5 1.5 0.75 1.5 2.25 0.75"
      />
      <QrCodeShape transform="translate(42.75 38.25) scale(0.81)" />
      <Rect
        x={38.25}
        y={33.75}
        width={28.5}
        height={28.5}
        rx={5}
        fill="none"
        stroke={colors.paperAccent}
        strokeWidth={2.25}
      />
    </Illustration>
  );
}
