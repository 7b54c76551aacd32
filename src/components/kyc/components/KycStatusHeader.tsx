import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types/api';
import {
  DocumentsIllustration,
  IdCardIcon,
  Notice,
  StatusHeader,
  XIcon,
} from '../../ui';
import { IllustratedHeader } from './IllustratedHeader';

const STATUS_ICONS = {
  pending: { icon: IdCardIcon, tone: 'accent' },
  approved: { icon: IdCardIcon, tone: 'success' },
  rejected: { icon: XIcon, tone: 'danger' },
} as const;

interface KycStatusHeaderProps {
  status: Schemas['KycStatus'];
  rejectReason?: string | null;
}

export function KycStatusHeader({
  status,
  rejectReason,
}: KycStatusHeaderProps): ReactElement {
  const { t } = useTranslation();
  const texts = {
    title: t(`kyc.statuses.${status}.title`),
    description: t(`kyc.statuses.${status}.description`),
  };
  if (status === 'none') {
    return (
      <IllustratedHeader illustration={<DocumentsIllustration />} {...texts} />
    );
  }
  return (
    <>
      <StatusHeader {...STATUS_ICONS[status]} {...texts} />
      {rejectReason ? <Notice tone="danger" message={rejectReason} /> : null}
    </>
  );
}
