import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  IconTile,
  IdCardIcon,
  RadioItem,
  Screen,
} from '../../ui';
import { listImageKinds, type DocumentType } from '../utils/kycDraft';

const DOCUMENT_TYPES: DocumentType[] = [
  'driversLicense',
  'myNumberCard',
  'residenceCard',
];

interface DocumentStepProps {
  initialDocumentType: DocumentType;
  onComplete: (documentType: DocumentType) => void;
}

export function DocumentStep({
  initialDocumentType,
  onComplete,
}: DocumentStepProps): ReactElement {
  const { t } = useTranslation();
  const [selectedType, setSelectedType] = useState(initialDocumentType);
  return (
    <Screen
      footer={
        <Button
          label={t('common.next')}
          onPress={() => onComplete(selectedType)}
        />
      }
    >
      <AppText color="secondary">{t('kyc.documentInstruction')}</AppText>
      <Card>
        {DOCUMENT_TYPES.map((type) => (
          <RadioItem
            key={type}
            title={t(`kyc.documentTypes.${type}`)}
            subtitle={
              listImageKinds(type).includes('idBackImage')
                ? t('kyc.bothSides')
                : t('kyc.frontOnly')
            }
            leading={<IconTile icon={IdCardIcon} />}
            isSelected={type === selectedType}
            onPress={() => setSelectedType(type)}
          />
        ))}
      </Card>
    </Screen>
  );
}
