import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';
import { LoadingView } from './LoadingView';
import { Skeleton } from './Skeleton';

/** The shape of a `StatusHeader` and one card. */
export function StatusSkeleton(): ReactElement {
  return (
    <LoadingView style={styles.container}>
      <Skeleton height={96} width={96} borderRadius={radii.pill} />
      <Skeleton height={28} width="64%" />
      <Skeleton height={16} width="84%" />
      <Skeleton height={72} borderRadius={radii.card} />
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.lg },
});
