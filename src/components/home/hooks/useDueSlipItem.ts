import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useSavedTaxSlips } from '../../../hooks/useSavedTaxSlips';
import { useTaxAccountId } from '../../../hooks/useTaxAccountId';
import { describeDueDate, formatShortTaxTitle } from '../../../utils/formatTax';
import { CalendarClockIcon } from '../../ui';
import type { AttentionItem } from './useAttentionItem';

export function useDueSlipItem(): AttentionItem | undefined {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const accountId = useTaxAccountId();
  const slip = useSavedTaxSlips().data?.items.find(
    ({ isPaymentPending }) => !isPaymentPending
  );
  return (
    slip && {
      icon: CalendarClockIcon,
      color: 'violet',
      title: formatShortTaxTitle(t, slip),
      description: describeDueDate(t, slip.dueDate),
      amountYen: slip.amountYen,
      onPress: () =>
        navigation.navigate('TaxConfirm', {
          qrPayload: slip.qrPayload,
          accountId,
        }),
    }
  );
}
