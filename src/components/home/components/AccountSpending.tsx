import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday';
import { formatShortMonth } from '../../../utils/formatDates';
import { SpentAmount } from '../../common';
import { useAccountTotals } from '../hooks/useAccountTotals';

interface AccountSpendingProps {
  accountId: string;
  maxWidth: number;
}

export function AccountSpending({
  accountId,
  maxWidth,
}: AccountSpendingProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const query = useAccountTotals();
  const totals = query.data;
  const total = totals?.items.find((item) => item.accountId === accountId);
  return (
    <SpentAmount
      monthName={formatShortMonth(t, totals?.month ?? today)}
      amountYen={totals && (total?.spentYen ?? 0)}
      query={query}
      labelColor="text"
      maxWidth={maxWidth}
    />
  );
}
