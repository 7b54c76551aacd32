import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../hooks/useAccounts';
import type { HistoryFilter, Transaction } from '../../../types/api';
import { getAccountName } from '../../../utils/formatAccounts';
import { formatMonth } from '../../../utils/formatDates';
import {
  Button,
  ChipGroup,
  Section,
  Sheet,
  type SelectionProps,
} from '../../ui';
import { useMonthlyTotals } from '../hooks/useMonthlyTotals';

const STATUSES: Transaction['status'][] = [
  'completed',
  'pending',
  'failed',
  'refunded',
  'returned',
];

function FilterSection<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value | undefined>): ReactElement {
  const { t } = useTranslation();
  return (
    <Section isMinor title={label}>
      <ChipGroup
        label={label}
        options={[{ value: undefined, label: t('history.all') }, ...options]}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}

interface FilterSheetProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
  onClose: () => void;
}

export function FilterSheet({
  filter,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const accounts = useAccounts().data ?? [];
  const totals = useMonthlyTotals({}) ?? [];
  return (
    <Sheet
      title={t('history.filter')}
      footer={<Button label={t('history.showResults')} onPress={onClose} />}
      onClose={onClose}
    >
      <FilterSection
        label={t('transactions.status')}
        options={STATUSES.map((value) => ({
          value,
          label: t(`transactions.statuses.${value}`),
        }))}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <FilterSection
        label={t('transactions.account')}
        options={accounts.map((account) => ({
          value: account.id,
          label: getAccountName(account),
        }))}
        value={filter.accountId}
        onChange={(accountId) => onChange({ ...filter, accountId })}
      />
      <FilterSection
        label={t('history.month')}
        options={totals.map(({ month }) => ({
          value: month,
          label: formatMonth(t, month),
        }))}
        value={filter.month}
        onChange={(month) => onChange({ ...filter, month })}
      />
    </Sheet>
  );
}
