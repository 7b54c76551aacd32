import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaims } from '../../../hooks/useClaims';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { MenuItem, ShieldAlertIcon } from '../../ui';

interface ReportItemProps {
  transactionId: string;
}

/** Opens the transaction's latest claim, or the form for its first one. */
export function ReportItem({ transactionId }: ReportItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const claim = useClaims(transactionId).data?.[0];
  return claim ? (
    <MenuItem
      icon={ShieldAlertIcon}
      title={t('claims.viewClaim')}
      value={t(`claims.statuses.${claim.status}`)}
      onPress={() => navigation.navigate('Claim', { claimId: claim.id })}
    />
  ) : (
    <MenuItem
      icon={ShieldAlertIcon}
      title={t('history.reportProblem')}
      onPress={() => navigation.navigate('ClaimForm', { transactionId })}
    />
  );
}
