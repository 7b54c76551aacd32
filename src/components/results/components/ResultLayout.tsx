import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHapticFeedback } from '../../../hooks/useHapticFeedback';
import { formatYen } from '../../../utils/formatNumbers';
import {
  formatEntryTitle,
  getDisplayStatus,
  type HistoryEntry,
} from '../../../utils/transactions';
import { getAccountDetail, STATUS_STYLES, StatusBadge } from '../../common';
import { DetailList, Notice, Screen, StatusHeader } from '../../ui';

interface ResultLayoutProps {
  entry: HistoryEntry;
  title: string;
  description?: string;
  notice: string | undefined;
  noticeOptions?: Omit<ComponentProps<typeof Notice>, 'message'>;
  footer: ReactNode;
}

/** The screen of every result that is not a completion. */
export function ResultLayout({
  entry,
  title,
  description,
  notice,
  noticeOptions,
  footer,
}: ResultLayoutProps): ReactElement {
  const { t } = useTranslation();
  const status = getDisplayStatus(entry);
  const { tone, icon } = STATUS_STYLES[status];
  const isFailure = tone === 'danger';
  useHapticFeedback(isFailure ? 'error' : 'warning');

  return (
    <Screen footer={footer}>
      <StatusHeader
        icon={icon}
        tone={tone}
        isPulsing={status === 'pending'}
        title={title}
        description={description}
      />
      {notice !== undefined && (
        <Notice
          tone={isFailure ? 'danger' : 'accent'}
          message={notice}
          {...noticeOptions}
        />
      )}
      <DetailList
        details={[
          {
            label: t(`transactions.counterparties.${entry.type}`),
            value: formatEntryTitle(t, entry),
          },
          {
            label: t('transactions.amount'),
            value: formatYen(entry.amountYen),
          },
          getAccountDetail(t, entry),
          {
            label: t('transactions.status'),
            value: <StatusBadge status={status} />,
          },
        ]}
      />
    </Screen>
  );
}
