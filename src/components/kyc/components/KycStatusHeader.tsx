import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../theme';
import type { Schemas } from '../../../types/api';
import { IdCardIcon, Notice, StatusHeader, XIcon } from '../../ui';

const STATUS_TONES: Record<Schemas['KycStatus'], Tone> = {
  none: 'accent',
  pending: 'accent',
  approved: 'success',
  rejected: 'danger',
};

interface KycStatusHeaderProps {
  status: Schemas['KycStatus'];
  rejectReason?: string | null;
}

export function KycStatusHeader({
  status,
  rejectReason,
}: KycStatusHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StatusHeader
        icon={status === 'rejected' ? XIcon : IdCardIcon}
        tone={STATUS_TONES[status]}
        title={t(`kyc.statuses.${status}.title`)}
        description={t(`kyc.statuses.${status}.description`)}
      />
      {rejectReason ? <Notice tone="danger" message={rejectReason} /> : null}
    </>
  );
}
