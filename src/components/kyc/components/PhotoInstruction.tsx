import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import {
  AngledDocumentIllustration,
  AppText,
  DocumentIllustration,
  SelfieIllustration,
} from '../../ui';
import type { DocumentType, ImageKind } from '../utils/kycDraft';

interface PhotoInstructionProps {
  kind: ImageKind;
  documentType: DocumentType;
}

export function PhotoInstruction({
  kind,
  documentType,
}: PhotoInstructionProps): ReactElement {
  const { t } = useTranslation();
  const examples: Record<ImageKind, ReactElement> = {
    idFrontImage: (
      <DocumentIllustration documentType={documentType} width={88} />
    ),
    idAngledImage: <AngledDocumentIllustration documentType={documentType} />,
    idBackImage: (
      <DocumentIllustration isBack documentType={documentType} width={88} />
    ),
    selfieImage: <SelfieIllustration />,
  };
  return (
    <View style={styles.row}>
      {examples[kind]}
      <AppText color="secondary">{t(`kyc.photoInstructions.${kind}`)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
});
