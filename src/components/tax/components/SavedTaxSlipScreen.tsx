import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReplaceFlow } from '../../../hooks/useReplaceFlow';
import { useSavedTaxSlips } from '../../../hooks/useSavedTaxSlips';
import { useScreenExit } from '../../../hooks/useScreenExit';
import { useTaxAccountId } from '../../../hooks/useTaxAccountId';
import type { ScreenProps } from '../../../types/navigation';
import { QueryPlaceholder } from '../../common';
import {
  DetailSkeleton,
  FileCheckIcon,
  Screen,
  StatusScreen,
  TitleBar,
} from '../../ui';

/** The target of a reminder. Its link holds an id and not a payload, so that no link can offer a stranger's slip. */
export function SavedTaxSlipScreen({
  navigation,
  route,
}: ScreenProps<'SavedTaxSlip'>): ReactElement {
  const { t } = useTranslation();
  const { replaceScreen } = useScreenExit();
  const replaceFlow = useReplaceFlow();
  const accountId = useTaxAccountId();
  const query = useSavedTaxSlips();
  const qrPayload = query.data?.items.find(
    ({ id }) => id === route.params.slipId
  )?.qrPayload;
  const header = (
    <TitleBar title={t('tax.confirmTitle')} onBack={navigation.goBack} />
  );

  useEffect(() => {
    if (qrPayload) {
      replaceScreen('TaxConfirm', { qrPayload, accountId });
    }
  }, [replaceScreen, qrPayload, accountId]);

  if (!query.data || qrPayload) {
    return (
      <Screen header={header}>
        <QueryPlaceholder query={query} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }
  return (
    <StatusScreen
      header={header}
      icon={FileCheckIcon}
      tone="accent"
      title={t('tax.saved.missingTitle')}
      description={t('tax.saved.missingDescription')}
      action={{
        label: t('tax.saved.open'),
        onPress: () => replaceFlow('TaxSlips', {}),
      }}
    />
  );
}
