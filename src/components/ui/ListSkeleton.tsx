import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Card } from './Card';
import { LoadingView } from './LoadingView';
import { Skeleton } from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
}

export function ListSkeleton({
  rowCount = 3,
}: ListSkeletonProps): ReactElement {
  return (
    <LoadingView>
      <Card>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton height={40} width={40} borderRadius={radii.control} />
            <View style={styles.texts}>
              <Skeleton height={14} width="64%" />
              <Skeleton height={10} width="36%" />
            </View>
          </View>
        ))}
      </Card>
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.sm },
});
