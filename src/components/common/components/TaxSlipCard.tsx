import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { colors, radii, spacing } from '../../../theme';
import { AppText } from '../../ui';
import { TaxSlipIllustration } from './TaxSlipIllustration';

interface TaxSlipCardProps {
  title?: string;
  description: string;
  children?: ReactNode;
}

/** A card that explains a step beside a picture of a tax slip. */
export function TaxSlipCard({
  title,
  description,
  children,
}: TaxSlipCardProps): ReactElement {
  const isCompact = useIsCompactScreen();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.card, isCompact && styles.compactCard]}>
      <View style={styles.row}>
        {!isLargeText && <TaxSlipIllustration />}
        <View style={styles.texts}>
          {title ? <AppText variant="bodyBold">{title}</AppText> : null}
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    gap: spacing.md,
    padding: spacing.lg,
  },
  compactCard: { padding: spacing.md },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  texts: { flex: 1 },
});
