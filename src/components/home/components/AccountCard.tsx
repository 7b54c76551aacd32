import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { colors, maxFontScales, radii, sizes, spacing } from '../../../theme';
import type { LinkedAccount } from '../../../types/api';
import {
  formatAccount,
  getAccountGradient,
  getAccountName,
} from '../../../utils/formatAccounts';
import { AccountBadges } from '../../common';
import { AppText, LandmarkIcon } from '../../ui';
import { AccountSpending } from './AccountSpending';

const SINGLE_LINE = {
  numberOfLines: 1,
  maxFontSizeMultiplier: maxFontScales.compact,
};

interface AccountCardProps {
  account: LinkedAccount;
  width: number;
  /** The distance from the card in view, in cards. */
  offset: SharedValue<number>;
}

/** A card that is out of view is smaller and blank, so that its edge shows no cut-off text. */
export function AccountCard({
  account,
  width,
  offset,
}: AccountCardProps): ReactElement {
  const { t } = useTranslation();
  const gradient = getAccountGradient(account.bankCode);
  const gradientId = `gradient-${account.id}`;
  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scaleY: interpolate(Math.abs(offset.get()), [0, 1], [1, 0.9], 'clamp'),
      },
    ],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    opacity: interpolate(Math.abs(offset.get()), [0.3, 0.9], [1, 0], 'clamp'),
  }));
  return (
    <Animated.View style={[styles.card, cardStyle]}>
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
      <Animated.View accessible style={[styles.content, contentStyle]}>
        <View style={styles.header}>
          <View style={[styles.row, styles.bank]}>
            <LandmarkIcon size={sizes.icon} color={colors.text} />
            <AppText {...SINGLE_LINE} variant="bodyBold">
              {getAccountName(account)}
            </AppText>
          </View>
          <View style={styles.badges}>
            <AccountBadges account={account} />
          </View>
        </View>
        <AccountSpending
          accountId={account.id}
          maxWidth={width - 2 * spacing.screen}
        />
        <AppText {...SINGLE_LINE} variant="caption" ellipsizeMode="middle">
          {formatAccount(t, account)}
        </AppText>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, flex: 1, overflow: 'hidden' },
  content: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.lg,
  },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  header: { alignItems: 'flex-start', flexDirection: 'row', gap: spacing.sm },
  bank: { flex: 1 },
  badges: { alignItems: 'flex-end', gap: spacing.xs, paddingTop: 2 },
});
