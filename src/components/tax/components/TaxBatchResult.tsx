import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHapticFeedback } from '../../../hooks/useHapticFeedback';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { RootParamList } from '../../../types/navigation';
import { sumSlipAmounts } from '../../../utils/taxSlips';
import { getDisplayStatus } from '../../../utils/transactions';
import { ExitButton, STATUS_STYLES } from '../../common';
import { AmountText, Button, Card, Screen, StatusHeader } from '../../ui';
import { countPaidEntries } from '../utils/explainBatchStop';
import { TaxBatchResultItem } from './TaxBatchResultItem';
import { TaxBatchStop } from './TaxBatchStop';

export function TaxBatchResult(
  batch: RootParamList['TaxBatchResult']
): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { slips, entries } = batch;
  const paidCount = countPaidEntries(entries);
  const unpaidSlipIds = slips.slice(paidCount).map(({ id }) => id);
  const isComplete = unpaidSlipIds.length === 0;
  const isPending = entries.some(
    (entry) => getDisplayStatus(entry) === 'pending'
  );
  useHapticFeedback(isComplete ? 'success' : 'warning');

  return (
    <Screen
      isCentered
      footer={
        <>
          {!isComplete && !isPending && (
            <Button
              label={t('tax.saved.open')}
              onPress={() =>
                navigation.replace('TaxSlips', {
                  selectedSlipIds: unpaidSlipIds,
                })
              }
            />
          )}
          <ExitButton
            variant={isComplete ? 'primary' : 'secondary'}
            label={isComplete ? t('common.done') : t('common.goHome')}
            tab="Home"
          />
        </>
      }
    >
      {isComplete ? (
        <View>
          <StatusHeader
            icon={STATUS_STYLES.completed.icon}
            tone="success"
            title={t('tax.batch.completedTitle', { slipCount: slips.length })}
          />
          <AmountText amountYen={sumSlipAmounts(slips)} />
        </View>
      ) : (
        <TaxBatchStop {...batch} />
      )}
      <Card>
        {slips.map((slip, index) => (
          <TaxBatchResultItem
            key={slip.id}
            slip={slip}
            entry={entries[index]}
          />
        ))}
      </Card>
    </Screen>
  );
}
