import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SelectionProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            style={[styles.segment, isSelected && styles.selectedSegment]}
            onPress={() => onChange(option.value)}
          >
            <AppText
              variant={isSelected ? 'labelBold' : 'label'}
              color={isSelected ? 'text' : 'muted'}
              align="center"
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    padding: 3,
  },
  segment: {
    borderRadius: radii.badge,
    flex: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  selectedSegment: { backgroundColor: colors.border },
});
