import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountSelection } from '../../../hooks/useAccountSelection';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import type { ScreenProps } from '../../../types/navigation';
import { countDaysUntil } from '../../../utils/formatDates';
import { formatDueDate, formatTaxTitle } from '../../../utils/formatTax';
import { sumSlipAmounts } from '../../../utils/taxSlips';
import { AccountPicker, SubmissionButton } from '../../common';
import { Card, Notice, Screen, TitleBar } from '../../ui';
import { SlipAmount } from './SlipAmount';
import { SlipItem } from './SlipItem';
import { TaxBatchSheet } from './TaxBatchSheet';

export function TaxBatchConfirmScreen({
  navigation,
  route,
}: ScreenProps<'TaxBatchConfirm'>): ReactElement {
  const { t } = useTranslation();
  const { slips, accountId } = route.params;
  const { account, selectAccount } = useAccountSelection(accountId);
  const isCompact = useIsCompactScreen();
  const [isAuthorizing, setIsAuthorizing] = useState(false);
  const accountPicker = (
    <AccountPicker account={account} onSelect={selectAccount} />
  );

  return (
    <Screen
      header={
        <TitleBar title={t('tax.confirmTitle')} onBack={navigation.goBack} />
      }
      footer={
        <SubmissionButton
          label={t('tax.batch.pay', { slipCount: slips.length })}
          account={account}
          onPress={() => setIsAuthorizing(true)}
        />
      }
    >
      <SlipAmount
        title={t('tax.batch.total', { slipCount: slips.length })}
        amountYen={sumSlipAmounts(slips)}
      />
      {/* A short screen would hide the account below the slips. */}
      {isCompact && accountPicker}
      {slips.some(({ dueDate }) => countDaysUntil(dueDate) < 0) && (
        <Notice tone="warning" message={t('tax.batch.pastDue')} />
      )}
      <Card>
        {slips.map((slip) => (
          <SlipItem
            key={slip.id}
            title={formatTaxTitle(t, slip)}
            subtitle={[
              slip.municipalityName,
              formatDueDate(t, slip.dueDate),
            ].join(isCompact ? '\n' : ' · ')}
            amountYen={slip.amountYen}
          />
        ))}
      </Card>
      {!isCompact && accountPicker}
      <Notice message={t('tax.noOfficialReceipt')} />
      {isAuthorizing && account && (
        <TaxBatchSheet
          slips={slips}
          account={account}
          onClose={() => setIsAuthorizing(false)}
        />
      )}
    </Screen>
  );
}
