import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { colors, maxFontScales, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import type { SelectionProps } from './SegmentedControl';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const isCompact = useIsCompactScreen();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={styles.target}
      onPress={onPress}
    >
      <View
        style={[
          styles.chip,
          isCompact && styles.compactChip,
          isSelected && styles.selectedChip,
        ]}
      >
        <AppText
          variant={isSelected ? 'labelBold' : 'label'}
          color={isSelected ? 'onFill' : 'secondary'}
          align="center"
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  chip: {
    backgroundColor: colors.highlight,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
  },
  compactChip: { paddingHorizontal: spacing.md },
  selectedChip: { backgroundColor: colors.accent },
});
