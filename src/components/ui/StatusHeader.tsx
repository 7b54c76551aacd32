import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { StatusIcon } from './StatusIcon';

interface StatusHeaderProps extends ComponentProps<typeof StatusIcon> {
  title: string;
  description?: string;
}

/** The top of a screen that reports a result. Screen readers announce `title`. */
export function StatusHeader({
  title,
  description,
  ...iconProps
}: StatusHeaderProps): ReactElement {
  const isCompact = useIsCompactScreen();
  useAnnouncement(title);
  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <StatusIcon {...iconProps} />
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      {description ? (
        <AppText variant="label" color="secondary" align="center">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    paddingBottom: spacing.sm,
    paddingTop: spacing.lg,
  },
  compactHeader: { paddingBottom: 0, paddingTop: spacing.xs },
  title: { marginTop: spacing.md },
});
