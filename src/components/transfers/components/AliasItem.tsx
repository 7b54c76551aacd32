import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../hooks/useAccounts';
import type { Schemas } from '../../../types/api';
import { formatAccount } from '../../../utils/formatAccounts';
import { formatPhone } from '../../../utils/formatNumbers';
import {
  Badge,
  Chevron,
  IconTile,
  ListItem,
  MailIcon,
  SmartphoneIcon,
} from '../../ui';

export const ALIAS_ICONS = { phone: SmartphoneIcon, email: MailIcon };

interface AliasItemProps {
  alias: Schemas['ReceiveAlias'];
  onPress: () => void;
}

export function AliasItem({ alias, onPress }: AliasItemProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccounts().data?.find(({ id }) => id === alias.accountId);
  return (
    <ListItem
      title={formatPhone(alias.value)}
      titleAccessory={
        (alias.isRemoving || !alias.verified) && (
          <Badge
            tone="warning"
            label={
              alias.isRemoving
                ? t('aliases.removing')
                : t('aliases.registering')
            }
          />
        )
      }
      subtitle={account && formatAccount(t, account)}
      leading={<IconTile icon={ALIAS_ICONS[alias.kind]} />}
      trailing={!alias.isRemoving && <Chevron />}
      onPress={alias.isRemoving ? undefined : onPress}
    />
  );
}
