import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';

interface CardProps {
  children: ReactNode;
}

/** A rounded surface with a divider between its children. */
export function Card({ children }: CardProps): ReactElement {
  return (
    <View style={styles.card}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divider}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  divider: { borderTopColor: colors.divider, borderTopWidth: 1 },
});
