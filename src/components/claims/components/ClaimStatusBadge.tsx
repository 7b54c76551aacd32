import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../theme';
import type { Schemas } from '../../../types/api';
import { Badge } from '../../ui';

type ClaimStatus = Schemas['Claim']['status'];

const TONES: Record<ClaimStatus, Tone> = {
  open: 'warning',
  answered: 'accent',
  closed: 'secondary',
};

interface ClaimStatusBadgeProps {
  status: ClaimStatus;
}

export function ClaimStatusBadge({
  status,
}: ClaimStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={TONES[status]} label={t(`claims.statuses.${status}`)} />;
}
