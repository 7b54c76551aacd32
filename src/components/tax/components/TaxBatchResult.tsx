import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHapticFeedback } from '../../../hooks/useHapticFeedback';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { RootParamList } from '../../../types/navigation';
import { formatYen } from '../../../utils/formatNumbers';
import { sumSlipAmounts } from '../../../utils/taxSlips';
import { getDisplayStatus } from '../../../utils/transactions';
import { STATUS_STYLES } from '../../common';
import {
  AmountText,
  Button,
  Card,
  Notice,
  Screen,
  StatusHeader,
  TriangleAlertIcon,
} from '../../ui';
import { countPaidEntries, explainBatchStop } from '../utils/explainBatchStop';
import { TaxBatchResultItem } from './TaxBatchResultItem';

const PARTIAL_STYLE = { icon: TriangleAlertIcon, tone: 'warning' } as const;

export function TaxBatchResult(
  batch: RootParamList['TaxBatchResult']
): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { slips, entries } = batch;
  const paidCount = countPaidEntries(entries);
  const paidYen = sumSlipAmounts(slips.slice(0, paidCount));
  const unpaidSlipIds = slips.slice(paidCount).map(({ id }) => id);
  const explanation = explainBatchStop(t, batch);
  const isComplete = explanation === undefined;
  const isPending = entries.some(
    (entry) => getDisplayStatus(entry) === 'pending'
  );
  const { icon, tone } = isPending ? STATUS_STYLES.pending : PARTIAL_STYLE;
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
          <Button
            variant={isComplete ? 'primary' : 'secondary'}
            label={isComplete ? t('common.done') : t('common.goHome')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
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
          <AmountText amountYen={paidYen} />
        </View>
      ) : (
        <>
          <StatusHeader
            icon={icon}
            tone={tone}
            isPulsing={isPending}
            title={t('tax.batch.partialTitle', {
              slipCount: slips.length,
              paidCount,
            })}
            description={t('tax.batch.paidTotal', {
              amount: formatYen(paidYen),
            })}
          />
          <Notice
            tone={isPending ? 'accent' : 'warning'}
            message={explanation}
          />
        </>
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
