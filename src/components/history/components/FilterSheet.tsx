import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryFilter, Transaction } from '../../../types/api';
import { Button, Sheet } from '../../ui';
import { useAccountOptions } from '../hooks/useAccountOptions';
import { ChipSection } from './ChipSection';
import { PeriodPicker } from './PeriodPicker';

const STATUSES: Transaction['status'][] = [
  'completed',
  'pending',
  'failed',
  'refunded',
  'returned',
];

export interface FilterProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

interface FilterSheetProps extends FilterProps {
  onClose: () => void;
}

export function FilterSheet({
  filter,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const accountOptions = useAccountOptions();
  return (
    <Sheet
      title={t('history.filter')}
      footer={<Button label={t('history.showResults')} onPress={onClose} />}
      onClose={onClose}
    >
      <ChipSection
        label={t('transactions.status')}
        options={[undefined, ...STATUSES].map((value) => ({
          value,
          label: value ? t(`transactions.statuses.${value}`) : t('history.all'),
        }))}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <ChipSection
        label={t('transactions.account')}
        options={accountOptions}
        value={filter.accountId}
        onChange={(accountId) => onChange({ ...filter, accountId })}
      />
      <PeriodPicker
        isOptional
        unit="month"
        value={filter.month}
        onChange={(month) => onChange({ ...filter, month })}
      />
    </Sheet>
  );
}
