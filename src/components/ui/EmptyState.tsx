import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconComponent } from './icons';

interface EmptyStateProps {
  /** For an empty list. */
  illustration?: ReactNode;
  /** For an error or a request. */
  icon?: IconComponent;
  title: string;
  description?: string;
  action?: ComponentProps<typeof Button>;
}

export function EmptyState({
  illustration,
  icon: Icon,
  title,
  description,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      {Icon && (
        <View style={styles.circle}>
          <Icon size={40} color={colors.accent} />
        </View>
      )}
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {description ? (
        <AppText variant="label" color="muted" align="center">
          {description}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    paddingVertical: spacing.xl,
  },
  circle: {
    alignItems: 'center',
    backgroundColor: colors.accentSurface,
    borderRadius: radii.pill,
    height: 96,
    justifyContent: 'center',
    marginBottom: spacing.md,
    width: 96,
  },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xl },
});
