import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { spacing, type TextVariant } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

export interface Detail {
  label: string;
  /** A detail without a value is left out. */
  value: string | ReactElement | null | undefined;
}

interface DetailListProps {
  details: Detail[];
  valueVariant?: TextVariant;
}

export function DetailList({
  details,
  valueVariant = 'label',
}: DetailListProps): ReactElement {
  const isCompact = useIsCompactScreen();

  return (
    <Card>
      {details
        .filter(({ value }) => value)
        .map(({ label, value }, index) => (
          <View
            key={`${index}:${label}`}
            style={[styles.row, isCompact && styles.compactRow]}
          >
            <AppText variant="label" color="muted">
              {label}
            </AppText>
            <View style={styles.value}>
              {typeof value === 'string' ? (
                <AppText variant={valueVariant} align="right">
                  {value}
                </AppText>
              ) : (
                value
              )}
            </View>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: spacing.md,
  },
  compactRow: { paddingVertical: spacing.sm },
  value: { alignItems: 'flex-end', flexGrow: 1, maxWidth: '100%' },
});
