import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefusalError } from '../../../api/errors';
import { useAccountSelection } from '../../../hooks/useAccountSelection';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useTaxSlip } from '../../../hooks/useTaxSlip';
import type { ScreenProps } from '../../../types/navigation';
import { formatTaxTitle } from '../../../utils/formatTax';
import { getSlipKey } from '../../../utils/transactions';
import {
  AccountPicker,
  listSlipDetails,
  QueryPlaceholder,
  SubmissionFooter,
} from '../../common';
import {
  Button,
  DetailList,
  DetailSkeleton,
  Notice,
  ScanLineIcon,
  Screen,
  TitleBar,
} from '../../ui';
import { SlipAmount } from './SlipAmount';
import { SlipRefusal } from './SlipRefusal';

export function TaxConfirmScreen({
  navigation,
  route,
}: ScreenProps<'TaxConfirm'>): ReactElement {
  const { t } = useTranslation();
  const { qrPayload } = route.params;
  const { account, selectAccount } = useAccountSelection(
    route.params.accountId
  );
  const isCompact = useIsCompactScreen();
  const slipQuery = useTaxSlip(qrPayload);
  const slip = slipQuery.data;
  const accountPicker = (
    <AccountPicker account={account} onSelect={selectAccount} />
  );
  const receiptNotice = <Notice message={t('tax.noOfficialReceipt')} />;
  const header = (
    <TitleBar title={t('tax.confirmTitle')} onBack={navigation.goBack} />
  );

  if (slip instanceof RefusalError) {
    return (
      <Screen
        isCentered
        header={header}
        footer={
          <Button
            icon={ScanLineIcon}
            label={t('tax.scanAnother')}
            onPress={() =>
              navigation.popTo('Scan', {
                accountId: account?.id,
                target: 'taxSlip',
              })
            }
          />
        }
      >
        <SlipRefusal refusal={slip} />
      </Screen>
    );
  }
  if (!slip) {
    return (
      <Screen header={header}>
        <QueryPlaceholder query={slipQuery} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <SubmissionFooter
          label={t('tax.pay')}
          account={account}
          createDraft={(accountId) => ({
            request: { type: 'taxPayment', input: { qrPayload, accountId } },
            title: formatTaxTitle(t, slip),
            counterpartyKey: getSlipKey(slip),
            amountYen: slip.amountYen,
            retryRoute: { name: 'TaxConfirm', params: { qrPayload } },
          })}
        />
      }
    >
      <SlipAmount slip={slip} />
      {/* A short screen would hide the account and the notice below the details. */}
      {isCompact && accountPicker}
      {slip.isPastDue && <Notice tone="warning" message={t('tax.pastDue')} />}
      {isCompact && receiptNotice}
      <DetailList details={listSlipDetails(t, slip)} />
      {!isCompact && accountPicker}
      {!isCompact && receiptNotice}
    </Screen>
  );
}
