import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import type { LinkedAccount } from '../../../types/api';
import { ErrorNotice } from '../../ui';
import { useAccountOrder } from '../hooks/useAccountOrder';
import { AccountItem } from './AccountItem';
import { AccountMenuSheet } from './AccountMenuSheet';

interface AccountListProps {
  accounts: LinkedAccount[];
}

export function AccountList({ accounts }: AccountListProps): ReactElement {
  const { moveAccount, error } = useAccountOrder(accounts);
  const [menuAccountId, setMenuAccountId] = useState<string>();
  const menuAccount = accounts.find(({ id }) => id === menuAccountId);

  return (
    <>
      <View style={styles.list}>
        {accounts.map((account, index) => (
          <AccountItem
            key={account.id}
            account={account}
            hasDivider={index > 0}
            onMove={(rowCount) => moveAccount(index, index + rowCount)}
            onMenuPress={() => setMenuAccountId(account.id)}
          />
        ))}
      </View>
      <ErrorNotice error={error} />
      {menuAccount && (
        <AccountMenuSheet
          account={menuAccount}
          accounts={accounts}
          onMove={moveAccount}
          onClose={() => setMenuAccountId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    paddingVertical: spacing.xs,
  },
});
