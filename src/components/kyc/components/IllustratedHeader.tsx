import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { spacing } from '../../../theme';
import { AppText } from '../../ui';

interface IllustratedHeaderProps {
  illustration: ReactElement;
  title: string;
  description: string;
}

export function IllustratedHeader({
  illustration,
  title,
  description,
}: IllustratedHeaderProps): ReactElement {
  const isCompact = useIsCompactScreen();
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      {illustration}
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        align="center"
      >
        {title}
      </AppText>
      <AppText variant="label" color="secondary" align="center">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
