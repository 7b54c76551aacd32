import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';

interface CardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive rows look like one `Card`. */
export function CardRow({
  isFirst,
  isLast,
  children,
}: CardRowProps): ReactElement {
  return (
    <View
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <View style={!isFirst && styles.divider}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.surface, paddingHorizontal: spacing.lg },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    marginBottom: spacing.md,
  },
  divider: { borderTopColor: colors.divider, borderTopWidth: 1 },
});
