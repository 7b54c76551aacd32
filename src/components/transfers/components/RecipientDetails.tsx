import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../types/api';
import { formatRelativeTime } from '../../../utils/formatDates';
import { formatYen } from '../../../utils/formatNumbers';
import { AppText, DetailList, Notice } from '../../ui';
import { listDestinationDetails } from '../utils/listDestinationDetails';
import { NameChangeNotice } from './NameChangeNotice';

interface RecipientDetailsProps {
  recipient: Schemas['Recipient'];
  previousName: string | null;
}

export function RecipientDetails({
  recipient,
  previousName,
}: RecipientDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { resolvedName, destination, amountYen, message, lastTransfer } =
    recipient;
  return (
    <>
      <NameChangeNotice name={resolvedName} previousName={previousName} />
      {destination.method === 'request' && !lastTransfer && (
        <Notice tone="warning" message={t('transfers.strangerWarning')} />
      )}
      <DetailList
        details={[
          {
            label: t('transfers.requestedAmount'),
            value: amountYen ? (
              <AppText variant="number">{formatYen(amountYen)}</AppText>
            ) : undefined,
          },
          { label: t('transfers.message'), value: message },
          ...listDestinationDetails(t, destination),
          {
            label: t('transfers.lastTransfer'),
            value:
              lastTransfer &&
              `${formatRelativeTime(t, lastTransfer.completedAt)} · ${formatYen(lastTransfer.amountYen)}`,
          },
          { label: t('transfers.fee'), value: t('transfers.noFee') },
        ]}
      />
    </>
  );
}
