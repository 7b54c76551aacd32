import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, type ColorName } from '../../../theme';
import { formatYen } from '../../../utils/formatNumbers';
import {
  AppText,
  CircleCheckIcon,
  ClockIcon,
  type IconComponent,
  MinusIcon,
} from '../../ui';

const STATUS_ICONS = {
  paid: { icon: CircleCheckIcon, color: 'mint' },
  pending: { icon: ClockIcon, color: 'warning' },
  awaited: { icon: ClockIcon, color: 'muted' },
  unpaid: { icon: MinusIcon, color: 'muted' },
} satisfies Record<string, { icon: IconComponent; color: ColorName }>;

interface ShareAmountProps {
  amountYen: number;
  status: keyof typeof STATUS_ICONS;
}

export function ShareAmount({
  amountYen,
  status,
}: ShareAmountProps): ReactElement {
  const { icon: Icon, color } = STATUS_ICONS[status];
  return (
    <View style={styles.row}>
      <AppText variant="number" color={status === 'paid' ? 'text' : 'muted'}>
        {formatYen(amountYen)}
      </AppText>
      <Icon size={sizes.icon} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
});
