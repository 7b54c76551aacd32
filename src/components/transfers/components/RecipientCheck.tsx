import { StackActions } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '../../../api/queryKeys';
import { useAccountSelection } from '../../../hooks/useAccountSelection';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useRuntime } from '../../../hooks/useRuntime';
import type { RootParamList } from '../../../types/navigation';
import { getDestinationKey } from '../../../utils/transactions';
import { usePrerequisites } from '../../common';
import { Button, ConfirmationSheet, Screen, TitleBar } from '../../ui';
import {
  createQueryFromDestination,
  resolveRecipient,
} from '../utils/recipientQueries';
import { RecipientDetails } from './RecipientDetails';
import { RecipientPlaceholder } from './RecipientPlaceholder';
import { RecipientSummary } from './RecipientSummary';

/** Shows the name that the network returns for `destination` now, for the user to confirm. */
export function RecipientCheck({
  destination,
  previousName,
  accountId,
  amountYen,
  message,
}: RootParamList['SendAgain']): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const navigation = useRootNavigation();
  const { account } = useAccountSelection(accountId);
  const { runIfAbleToPay, prerequisiteSheet } = usePrerequisites();
  const [isAskingSecondShare, setIsAskingSecondShare] = useState(false);
  const query = useQuery({
    queryKey: queryKeys.recipient(getDestinationKey(destination)),
    queryFn: () =>
      resolveRecipient(api, createQueryFromDestination(destination)),
    staleTime: Infinity,
    gcTime: 0,
  });
  const recipient = query.data;
  const requestedYen = recipient?.amountYen;
  const header = (
    <TitleBar
      title={t('transfers.checkRecipient')}
      onBack={navigation.goBack}
    />
  );

  /** A requested amount is fixed, so it has no amount step. */
  function openNextStep(): void {
    navigation.dispatch(
      StackActions.replace(
        requestedYen ? 'TransferConfirm' : 'TransferAmount',
        {
          recipient,
          accountId,
          amountYen: requestedYen ?? amountYen,
          message: message ?? recipient?.message,
        }
      )
    );
  }

  function confirmName(): void {
    if (requestedYen && recipient.hasOwnShare) {
      setIsAskingSecondShare(true);
    } else {
      openNextStep();
    }
  }

  if (!recipient) {
    return (
      <RecipientPlaceholder
        header={header}
        query={query}
        accountId={accountId}
      />
    );
  }
  return (
    <Screen
      isCentered
      header={header}
      footer={
        <Button
          label={
            requestedYen
              ? t('transfers.confirmRequester')
              : t('transfers.confirmName')
          }
          onPress={() => runIfAbleToPay(confirmName)}
        />
      }
    >
      <RecipientSummary name={recipient.resolvedName} account={account} />
      <RecipientDetails
        recipient={recipient}
        previousName={previousName ?? recipient.previousName}
      />
      {isAskingSecondShare && (
        <ConfirmationSheet
          title={t('transfers.secondShare.title')}
          message={t('transfers.secondShare.message')}
          confirmLabel={t('transfers.secondShare.action')}
          onConfirm={openNextStep}
          onCancel={() => setIsAskingSecondShare(false)}
        />
      )}
      {prerequisiteSheet}
    </Screen>
  );
}
