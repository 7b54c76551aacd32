import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { colors, illustrationColors } from '../../../theme';
import { Illustration, PhoneShape } from '../../ui';

/** A phone behind a padlock. */
export function FreezeIllustration(): ReactElement {
  return (
    <Illustration width={200} height={168} compactScale={0.55}>
      <Circle cx={100} cy={84} r={84} fill={colors.accentSurface} />
      <Circle cx={100} cy={84} r={62} fill={illustrationColors.halo} />
      <PhoneShape x={62} y={14} width={76} height={140} rx={16} />
      <Rect x={88} y={22} width={24} height={6} rx={3} fill={colors.divider} />
      <Path
        d="M86 80V68a14 14 0 0 1 28 0v12"
        fill="none"
        stroke={illustrationColors.paleBlue}
        strokeWidth={7}
      />
      <Rect x={76} y={78} width={48} height={40} rx={9} fill={colors.danger} />
      <Circle cx={100} cy={94} r={5} fill={colors.onFill} />
      <Rect x={98} y={96} width={4} height={12} rx={2} fill={colors.onFill} />
    </Illustration>
  );
}
