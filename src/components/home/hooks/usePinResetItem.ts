import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../../hooks/useAlerts';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { KeyRoundIcon } from '../../ui';
import type { AttentionItem } from './useAttentionItem';

export function usePinResetItem(): AttentionItem | undefined {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const request = useAlerts().data?.pinResetRequest;
  return (
    request && {
      icon: KeyRoundIcon,
      color: 'danger',
      title: t('pinResetAlert.attentionTitle'),
      description:
        request.status === 'objected'
          ? t('pinResetAlert.objected.title')
          : t('pinResetAlert.attentionDescription'),
      onPress: () => navigation.navigate('PinResetAlert'),
    }
  );
}
