import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, illustrationColors } from '../../../theme';
import { Illustration } from './Illustration';
import { BankShape, CoinShape, StoreShape } from './shapes';

const { cream, halo, outline, paleBlue, sand } = illustrationColors;

interface SceneProps {
  children: ReactNode;
}

/** The backdrop and the stroke style that every empty state shares. */
function Scene({ children }: SceneProps): ReactElement {
  return (
    <Illustration width={220} height={180}>
      <Circle cx={110} cy={84} r={84} fill={colors.accentSurface} />
      <Circle cx={110} cy={84} r={60} fill={halo} />
      <Circle cx={20} cy={46} r={5} fill={colors.mint} />
      <Circle cx={204} cy={118} r={4} fill={colors.rose} />
      <Circle cx={34} cy={142} r={3} fill={colors.violet} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Illustration>
  );
}

export function ReceiptIllustration(): ReactElement {
  return (
    <Scene>
      <Path
        d="M78 28h64a8 8 0 0 1 8 8v106l-10-8-10 8-10-8-10 8-10-8-10 8-10-8-10 8V36a8 8 0 0 1 8-8z"
        fill={cream}
      />
      <Path d="M86 50h30" stroke={colors.paperAccent} strokeWidth={7} />
      <Path
        d="M85 72h28M127 72h8M85 88h20M127 88h8M85 112h50"
        stroke={sand}
        strokeWidth={5}
      />
      <CoinShape transform="translate(134 16)" />
    </Scene>
  );
}

export function SearchIllustration(): ReactElement {
  return (
    <Scene>
      <Rect x={62} y={32} width={78} height={100} rx={8} fill={cream} />
      <Path
        d="M76 52h44M76 68h24M76 84h16M76 100h16"
        stroke={sand}
        strokeWidth={5}
      />
      <Path d="M152 116l20 20" stroke={colors.amber} strokeWidth={12} />
      <Circle
        cx={132}
        cy={96}
        r={27}
        fill={halo}
        stroke={colors.accent}
        strokeWidth={8}
      />
      <Path d="M118 94a14 14 0 0 1 12-12" stroke={paleBlue} strokeWidth={4} />
    </Scene>
  );
}

export function BankIllustration(): ReactElement {
  return (
    <Scene>
      <G strokeLinecap="butt">
        <BankShape transform="translate(59 32) scale(1.16)" />
      </G>
      <CoinShape transform="translate(146 14)" />
    </Scene>
  );
}

export function StoreIllustration(): ReactElement {
  return (
    <Scene>
      <StoreShape transform="translate(60 38) scale(1.16)" />
    </Scene>
  );
}

export function PeopleIllustration(): ReactElement {
  return (
    <Scene>
      <Circle cx={76} cy={78} r={17} fill={cream} />
      <Path d="M46 130a30 30 0 0 1 60 0z" fill={colors.accent} />
      <Circle cx={144} cy={78} r={17} fill={cream} />
      <Path d="M114 130a30 30 0 0 1 60 0z" fill={colors.mint} />
      <Path
        d="M76 50c12-28 56-28 68 0"
        stroke={colors.accent}
        strokeWidth={3}
        strokeDasharray="1 8"
      />
      <CoinShape transform="translate(92 12)" />
    </Scene>
  );
}

export function MailIllustration(): ReactElement {
  return (
    <Scene>
      <Path d="M58 72l52-38 52 38v50H58z" fill={colors.paperAccent} />
      <Rect x={72} y={40} width={76} height={74} rx={6} fill={cream} />
      <Path d="M86 58h48M86 73h30" stroke={sand} strokeWidth={5} />
      <Path
        d="M58 72l52 32 52-32v54a8 8 0 0 1-8 8H66a8 8 0 0 1-8-8z"
        fill={colors.accent}
      />
    </Scene>
  );
}

export function OfflineIllustration(): ReactElement {
  return (
    <Scene>
      <Path
        d="M78 116a24 24 0 0 1-2-48 34 34 0 0 1 65-4 26 26 0 0 1 3 52z"
        fill={paleBlue}
      />
      <Path d="M99 74l22 22M121 74L99 96" stroke={outline} strokeWidth={7} />
    </Scene>
  );
}
