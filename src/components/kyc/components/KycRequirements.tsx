import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  IconTile,
  IdCardIcon,
  ListItem,
  PencilIcon,
  ScanFaceIcon,
} from '../../ui';

const REQUIREMENTS = [
  { step: 'applicant', icon: PencilIcon },
  { step: 'document', icon: IdCardIcon },
  { step: 'selfieImage', icon: ScanFaceIcon },
] as const;

export function KycRequirements(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {REQUIREMENTS.map(({ step, icon }) => (
        <ListItem
          key={step}
          title={t(`kyc.steps.${step}`)}
          subtitle={t(`kyc.requirements.${step}`)}
          leading={<IconTile icon={icon} />}
        />
      ))}
    </Card>
  );
}
