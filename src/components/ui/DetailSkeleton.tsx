import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Skeleton } from './Skeleton';

/** The shape of a title, an amount and a card of details. */
export function DetailSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.container}
    >
      <Skeleton height={20} width="48%" />
      <Skeleton height={56} width="64%" />
      <Skeleton height={188} borderRadius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.lg },
});
