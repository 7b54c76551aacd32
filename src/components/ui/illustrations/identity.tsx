import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, illustrationColors } from '../../../theme';
import type { Schemas } from '../../../types/api';
import { Illustration } from './Illustration';
import { PhoneShape } from './shapes';

const DOCUMENT_COLORS: Record<Schemas['DocumentType'], string> = {
  driversLicense: colors.amber,
  drivingHistoryCertificate: colors.accent,
  myNumberCard: colors.rose,
  residenceCard: colors.mint,
  specialPermanentResidentCertificate: colors.violet,
};

interface DocumentProps {
  documentType: Schemas['DocumentType'];
  isBack?: boolean;
}

/** 120 by 76. */
function DocumentShape({
  documentType,
  isBack,
  transform,
}: DocumentProps & { transform: string }): ReactElement {
  const color = DOCUMENT_COLORS[documentType];
  return (
    <G transform={transform}>
      <Rect width={120} height={76} rx={9} fill={colors.paper} />
      <Rect width={120} height={76} rx={9} fill={color} opacity={0.32} />
      <Path
        d={
          isBack ? 'M14 18h92M14 31h92M14 44h92M14 57h56' : 'M52 32h54M52 43h40'
        }
        stroke={colors.shade}
        strokeWidth={4}
        strokeLinecap="round"
      />
      {!isBack && (
        <>
          <Rect x={10} y={9} width={100} height={9} rx={3} fill={color} />
          <Rect
            x={10}
            y={26}
            width={32}
            height={40}
            rx={4}
            fill={colors.paper}
          />
          <Circle cx={26} cy={41} r={8} fill={illustrationColors.outline} />
          <Path
            d="M13 66a13 14 0 0 1 26 0z"
            fill={illustrationColors.outline}
          />
        </>
      )}
      {documentType === 'myNumberCard' && (
        <Rect x={88} y={52} width={20} height={15} rx={3} fill={colors.amber} />
      )}
    </G>
  );
}

export function DocumentIllustration({
  width,
  ...documentProps
}: DocumentProps & { width: number }): ReactElement {
  const scale = width / 120;
  return (
    <Illustration width={width} height={76 * scale}>
      <DocumentShape {...documentProps} transform={`scale(${scale})`} />
    </Illustration>
  );
}

/** A document tilted away from the camera, so that its edge shows. */
export function AngledDocumentIllustration({
  documentType,
}: DocumentProps): ReactElement {
  return (
    <Illustration width={88} height={56}>
      <Rect
        width={120}
        height={76}
        rx={9}
        fill={DOCUMENT_COLORS[documentType]}
        transform="matrix(0.58 0 -0.26 0.46 19 13)"
      />
      <DocumentShape
        documentType={documentType}
        transform="matrix(0.58 0 -0.26 0.46 19 8)"
      />
    </Illustration>
  );
}

export function SelfieIllustration(): ReactElement {
  return (
    <Illustration width={88} height={56}>
      <Rect width={88} height={56} rx={8} fill={illustrationColors.paleBlue} />
      <Circle cx={44} cy={22} r={12} fill={illustrationColors.outline} />
      <Path d="M23 56a21 19 0 0 1 42 0z" fill={illustrationColors.outline} />
    </Illustration>
  );
}

/** A My Number card behind a masked password. */
export function CardPasswordIllustration(): ReactElement {
  return (
    <Illustration width={240} height={150}>
      <Circle cx={120} cy={75} r={74} fill={colors.accentSurface} />
      <DocumentShape
        documentType="myNumberCard"
        transform="translate(36 22) scale(1.2)"
      />
      <PhoneShape x={96} y={94} width={124} height={38} rx={19} />
      <Path
        d="M118 113h81"
        stroke={colors.accent}
        strokeWidth={9}
        strokeDasharray="0.1 15.9"
        strokeLinecap="round"
      />
    </Illustration>
  );
}

/** A phone that lies on a My Number card. */
export function CardReadingIllustration(): ReactElement {
  return (
    <Illustration width={350} height={270} compactScale={0.5}>
      <Circle cx={175} cy={128} r={126} fill={colors.accentSurface} />
      <Circle cx={175} cy={112} r={96} fill={illustrationColors.halo} />
      <DocumentShape
        documentType="myNumberCard"
        transform="translate(79 34) scale(1.6)"
      />
      <PhoneShape x={132} y={72} width={104} height={190} rx={20} />
      <Rect
        x={170}
        y={82}
        width={28}
        height={7}
        rx={3.5}
        fill={colors.divider}
      />
      <G
        fill="none"
        stroke={colors.accent}
        strokeWidth={5}
        strokeLinecap="round"
      >
        <Path d="M166 148a18 18 0 0 1 0 24" />
        <Path d="M179 139a32 32 0 0 1 0 42" opacity={0.7} />
        <Path d="M192 130a46 46 0 0 1 0 60" opacity={0.4} />
      </G>
    </Illustration>
  );
}

/** A fan of the accepted documents. */
export function DocumentsIllustration(): ReactElement {
  return (
    <Illustration width={300} height={210} compactScale={0.5}>
      <Circle cx={150} cy={105} r={104} fill={colors.accentSurface} />
      <DocumentShape
        documentType="driversLicense"
        transform="translate(8 72) rotate(-14) scale(1.1)"
      />
      <DocumentShape
        documentType="residenceCard"
        transform="translate(164 40) rotate(14) scale(1.1)"
      />
      <Rect
        x={62}
        y={66}
        width={176}
        height={114}
        rx={16}
        fill={colors.accentSurface}
      />
      <DocumentShape
        documentType="myNumberCard"
        transform="translate(66 70) scale(1.4)"
      />
    </Illustration>
  );
}
