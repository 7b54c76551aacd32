import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../hooks/useAccounts';
import { useHistory } from '../../../hooks/useHistory';
import { useOpenEntry } from '../../../hooks/useOpenEntry';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { ColorName } from '../../../theme';
import { formatShortAccount } from '../../../utils/formatAccounts';
import { getDisplayStatus } from '../../../utils/transactions';
import { STATUS_STYLES } from '../../common';
import { LandmarkIcon, type IconComponent } from '../../ui';
import { useDueSlipItem } from './useDueSlipItem';
import { usePinResetItem } from './usePinResetItem';
import { useProfileAttentionItem } from './useProfileAttentionItem';

export interface AttentionItem {
  icon: IconComponent;
  color: ColorName;
  title: string;
  description: string;
  amountYen?: number;
  onPress: () => void;
}

function useUnsettledEntryItem(
  status: 'pending' | 'underReview'
): AttentionItem | undefined {
  const { t } = useTranslation();
  const openEntry = useOpenEntry();
  const entry = useHistory().entries.find(
    (candidate) => getDisplayStatus(candidate) === status
  );
  return (
    entry && {
      icon: STATUS_STYLES[status].icon,
      color: STATUS_STYLES[status].tone,
      title: t(`home.attention.${status}.title`),
      description: t(`home.attention.${status}.description`),
      onPress: () => openEntry(entry),
    }
  );
}

function useSuspendedAccountItem(): AttentionItem | undefined {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const account = useAccounts().data?.find(
    ({ status }) => status === 'suspended'
  );
  return (
    account && {
      icon: LandmarkIcon,
      color: 'danger',
      title: t('home.attention.suspended.title'),
      description: t('home.attention.suspended.description', {
        account: formatShortAccount(account),
      }),
      onPress: () => navigation.navigate('Tabs', { screen: 'Accounts' }),
    }
  );
}

/** Returns the most urgent item. The sources are listed in order of priority. */
export function useAttentionItem(): AttentionItem | undefined {
  const items = [
    usePinResetItem(),
    useUnsettledEntryItem('pending'),
    useUnsettledEntryItem('underReview'),
    useSuspendedAccountItem(),
    useProfileAttentionItem(),
    useDueSlipItem(),
  ];
  return items.find((item) => item !== undefined);
}
