import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { SegmentedControl, type SelectionProps } from './SegmentedControl';

/** A segmented control that shows its label, like the other fields of a form. */
export function SegmentedField<Value>(
  props: SelectionProps<Value>
): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label" color="muted">
        {props.label}
      </AppText>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
