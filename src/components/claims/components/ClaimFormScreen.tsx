import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useScreenExit } from '../../../hooks/useScreenExit';
import { useTransaction } from '../../../hooks/useTransaction';
import type { ScreenProps } from '../../../types/navigation';
import { QueryPlaceholder } from '../../common';
import { ListSkeleton, Screen, TitleBar } from '../../ui';
import { ClaimForm } from './ClaimForm';

export function ClaimFormScreen({
  navigation,
  route,
}: ScreenProps<'ClaimForm'>): ReactElement {
  const { t } = useTranslation();
  const { replaceScreen } = useScreenExit();
  const query = useTransaction(route.params.transactionId);
  return (
    <>
      <TitleBar title={t('claims.reportTitle')} onBack={navigation.goBack} />
      {query.data ? (
        <ClaimForm
          transaction={query.data}
          onCreated={(claimId) => replaceScreen('Claim', { claimId })}
        />
      ) : (
        <Screen>
          <QueryPlaceholder query={query} skeleton={<ListSkeleton />} />
        </Screen>
      )}
    </>
  );
}
