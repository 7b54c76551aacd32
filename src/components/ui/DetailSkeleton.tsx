import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';
import { LoadingView } from './LoadingView';
import { Skeleton } from './Skeleton';

/** The shape of a title, an amount and a card of details. */
export function DetailSkeleton(): ReactElement {
  return (
    <LoadingView style={styles.container}>
      <Skeleton height={20} width="48%" />
      <Skeleton height={56} width="64%" />
      <Skeleton height={188} borderRadius={radii.card} />
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.lg },
});
