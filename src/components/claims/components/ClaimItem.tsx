import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Schemas } from '../../../types/api';
import { formatYen } from '../../../utils/formatNumbers';
import { getCounterparty } from '../../../utils/transactions';
import { CounterpartyIcon } from '../../common';
import { ListItem } from '../../ui';
import { ClaimStatusBadge } from './ClaimStatusBadge';

interface ClaimItemProps {
  claim: Schemas['Claim'];
}

export function ClaimItem({ claim }: ClaimItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isCompact = useIsCompactScreen();
  const counterparty = getCounterparty(t, claim.transaction);
  const reason = t(`claims.reasons.${claim.reason}`);
  return (
    <ListItem
      title={counterparty.name}
      subtitle={`${formatYen(claim.transaction.amountYen)} · ${reason}`}
      leading={!isCompact && <CounterpartyIcon {...counterparty} />}
      trailing={<ClaimStatusBadge status={claim.status} />}
      onPress={() => navigation.navigate('Claim', { claimId: claim.id })}
    />
  );
}
