import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useMaintenanceEnd } from '../../../hooks/useMaintenanceEnd';
import { colors, maxFontScales, radii, spacing } from '../../../theme';
import type { LinkedAccount } from '../../../types/api';
import {
  formatAccount,
  formatShortAccount,
  getAccountName,
} from '../../../utils/formatAccounts';
import { AppText, Sheet, Touchable } from '../../ui';
import { AccountRadioList } from './AccountRadioList';
import { BankAvatar } from './BankAvatar';

interface AccountPickerProps {
  account: LinkedAccount | undefined;
  /** Set it if money arrives in the account. */
  isReceiving?: boolean;
  onSelect: (accountId: string) => void;
}

/** Memoized, because it shares its screens with the keypad. */
export const AccountPicker = memo(function AccountPickerCard({
  account,
  isReceiving,
  onSelect,
}: AccountPickerProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const lineCount = useIsLargeText() ? undefined : 1;
  const maintenanceEnd = useMaintenanceEnd(account);
  const [isOpen, setIsOpen] = useState(false);

  function formatTitle(name: string): string {
    return isReceiving ? t('receive.intoAccount', { name }) : name;
  }

  function handleSelect(accountId: string): void {
    setIsOpen(false);
    onSelect(accountId);
  }

  return (
    <>
      <Touchable
        style={[styles.card, isCompact && styles.compactCard]}
        onPress={() => setIsOpen(true)}
      >
        {account && <BankAvatar bank={account} />}
        <View style={styles.texts}>
          <AppText variant="bodyBold" numberOfLines={lineCount}>
            {account
              ? formatTitle(getAccountName(account))
              : t('accounts.choose')}
          </AppText>
          {maintenanceEnd !== undefined && (
            <AppText variant="captionBold" color="warning">
              {t('maintenance.until', { time: maintenanceEnd })}
            </AppText>
          )}
          {account && maintenanceEnd === undefined && (
            <AppText
              variant="caption"
              color="muted"
              numberOfLines={lineCount}
              ellipsizeMode="middle"
            >
              {isCompact
                ? formatShortAccount(account)
                : formatAccount(t, account)}
            </AppText>
          )}
        </View>
        <AppText
          variant="labelBold"
          color="accent"
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {t('common.change')}
        </AppText>
      </Touchable>
      {isOpen && (
        <Sheet title={t('accounts.choose')} onClose={() => setIsOpen(false)}>
          <AccountRadioList
            selectedAccountId={account?.id}
            onSelect={handleSelect}
          />
        </Sheet>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
  },
  compactCard: {
    borderRadius: radii.control,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
