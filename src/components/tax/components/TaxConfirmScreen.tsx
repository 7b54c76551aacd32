import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isGatewayOutage, RefusalError } from '../../../api/errors';
import { useAccountSelection } from '../../../hooks/useAccountSelection';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useTaxSlip } from '../../../hooks/useTaxSlip';
import type { ScreenProps } from '../../../types/navigation';
import { formatTaxType } from '../../../utils/formatTax';
import {
  AccountPicker,
  listSlipDetails,
  QueryPlaceholder,
  SaveTaxSlipsButton,
  SubmissionFooter,
} from '../../common';
import {
  Button,
  DetailList,
  DetailSkeleton,
  Notice,
  Screen,
  TitleBar,
} from '../../ui';
import { createTaxDraft } from '../utils/createTaxDraft';
import { SlipAmount } from './SlipAmount';
import { SlipRefusal } from './SlipRefusal';
import { SlipRefusalActions } from './SlipRefusalActions';
import { TaxOutage } from './TaxOutage';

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
          <SlipRefusalActions
            code={slip.body.code}
            qrPayload={qrPayload}
            accountId={account?.id}
          />
        }
      >
        <SlipRefusal refusal={slip} />
      </Screen>
    );
  }
  if (!slip && isGatewayOutage(slipQuery.error)) {
    return (
      <Screen
        isCentered
        header={header}
        footer={
          <Button label={t('common.retry')} onPress={slipQuery.refetch} />
        }
      >
        <TaxOutage />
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
        <>
          <SaveTaxSlipsButton
            variant="secondary"
            label={t('tax.payLater')}
            qrPayloads={[qrPayload]}
            accountId={account?.id}
          />
          <SubmissionFooter
            label={t('tax.pay')}
            account={account}
            createDraft={(accountId) =>
              createTaxDraft(t, { ...slip, qrPayload }, accountId)
            }
          />
        </>
      }
    >
      <SlipAmount title={formatTaxType(t, slip)} amountYen={slip.amountYen} />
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
