import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { colors, radii, sizes, spacing } from '../../../theme';
import type { LinkedAccount } from '../../../types/api';
import { getAccountGradient } from '../../../utils/formatAccounts';
import { maskAccountNumber } from '../../../utils/formatNumbers';
import { AccountBadges } from '../../common';
import { AppText, LandmarkIcon } from '../../ui';

const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

interface AccountCardProps {
  account: LinkedAccount;
}

export function AccountCard({ account }: AccountCardProps): ReactElement {
  const { t } = useTranslation();
  const gradient = getAccountGradient(account.bankCode);
  const gradientId = `gradient-${account.id}`;
  return (
    <View style={styles.card}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={gradient.start} />
            <Stop offset="1" stopColor={gradient.end} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        <Circle cx="100%" cy="0" r={120} fill={colors.highlight} />
      </Svg>
      <View accessible style={styles.content}>
        <View style={styles.row}>
          <LandmarkIcon size={sizes.icon} color={colors.text} />
          <AppText {...SINGLE_LINE} variant="bodyBold" style={styles.bankName}>
            {account.bankName}
          </AppText>
          <AccountBadges account={account} />
        </View>
        <View>
          <AppText {...SINGLE_LINE} variant="title">
            {account.nickname || account.branchName}
          </AppText>
          <View style={styles.row}>
            <AppText {...SINGLE_LINE} variant="label">
              {t(`bank.accountTypes.${account.accountType}`)}
            </AppText>
            <AppText {...SINGLE_LINE} variant="code">
              {maskAccountNumber(account.accountNumberLast4)}
            </AppText>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, flex: 1, overflow: 'hidden' },
  content: {
    flex: 1,
    justifyContent: 'space-between',
    padding: spacing.screen,
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  bankName: { flex: 1 },
});
