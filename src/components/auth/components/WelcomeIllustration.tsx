import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { colors, illustrationColors } from '../../../theme';
import {
  BankShape,
  CoinShape,
  Illustration,
  PhoneShape,
  QrCodeShape,
  StoreShape,
} from '../../ui';

/** A coin on its way from a bank to a store, above a phone. */
export function WelcomeIllustration(): ReactElement {
  return (
    <Illustration width={350} height={250} compactScale={0.52}>
      <Circle cx={175} cy={132} r={116} fill={colors.accentSurface} />
      <Circle cx={175} cy={132} r={82} fill={illustrationColors.halo} />
      <BankShape transform="translate(4 96)" />
      <StoreShape transform="translate(258 98)" />
      <Path
        d="M48 82C80 -6 270 -6 300 82"
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeDasharray="1 10"
        strokeLinecap="round"
      />
      <PhoneShape x={124} y={52} width={102} height={186} rx={20} />
      <Rect x={136} y={72} width={78} height={78} rx={10} fill={colors.paper} />
      <QrCodeShape transform="translate(146 82) scale(2.42)" />
      <Circle cx={175} cy={190} r={22} fill={colors.success} />
      <Path
        d="M165 190l7 7 13-14"
        fill="none"
        stroke={colors.onFill}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <CoinShape transform="translate(228 14)" />
    </Illustration>
  );
}
