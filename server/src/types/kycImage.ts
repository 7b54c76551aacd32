export type ImageKind =
  'idFrontImage' | 'idAngledImage' | 'idBackImage' | 'selfieImage';
