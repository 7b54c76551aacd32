import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../hooks/useAccounts';
import { useAliases } from '../../../hooks/useAliases';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useUser } from '../../../hooks/useUser';
import { Button, SmartphoneIcon } from '../../ui';

/** Offers to receive by phone number, to a user who has one account and no alias yet. */
export function PhoneAliasOffer(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasPhone = useUser().data?.phoneVerified;
  const accountCount = useAccounts().data?.length;
  const aliasCount = useAliases().data?.length;
  if (!hasPhone || accountCount !== 1 || aliasCount !== 0) {
    return null;
  }

  /** Receive Settings goes underneath, to show the number once it is registered. */
  function handlePress(): void {
    navigation.popToTop();
    navigation.navigate('ReceiveSettings');
    navigation.navigate('AddAlias', { kind: 'phone' });
  }

  return (
    <Button
      variant="secondary"
      icon={SmartphoneIcon}
      label={t('aliases.offer')}
      onPress={handlePress}
    />
  );
}
