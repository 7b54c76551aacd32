import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import { Touchable } from '../../ui';

interface PageIndicatorProps {
  index: number;
  pageCount: number;
  onPress: () => void;
}

/** Also a button, so that the next account can be reached without a swipe. */
export function PageIndicator({
  index,
  pageCount,
  onPress,
}: PageIndicatorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      isRepeatable
      aria-label={t('home.nextAccount', { pageNumber: index + 1, pageCount })}
      style={styles.indicator}
      onPress={onPress}
    >
      {Array.from({ length: pageCount }, (_, pageIndex) => (
        <View
          key={pageIndex}
          style={[styles.dot, pageIndex === index && styles.activeDot]}
        />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    alignItems: 'center',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    marginBottom: -spacing.lg - spacing.xs,
    marginTop: -spacing.xs,
  },
  dot: {
    backgroundColor: colors.muted,
    borderRadius: radii.pill,
    height: 6,
    width: 6,
  },
  activeDot: { backgroundColor: colors.accent, width: 18 },
});
