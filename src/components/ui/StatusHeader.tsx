import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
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
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      <StatusIcon {...iconProps} />
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      {description ? (
        <AppText variant="label" color="muted" align="center">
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
  title: { marginTop: spacing.md },
});
