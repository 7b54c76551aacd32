import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScrollIntoView } from '../../hooks/useScrollIntoView';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';

interface FieldFrameProps {
  label: string;
  counter?: string;
  hint?: string;
  error?: string;
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, border, hint and error of a form field. */
export function FieldFrame({
  label,
  counter,
  hint,
  error,
  isFocused,
  children,
}: FieldFrameProps): ReactElement {
  const { viewRef } = useScrollIntoView(error);
  useAnnouncement(error);
  return (
    <View ref={viewRef} style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="muted">
          {label}
        </AppText>
        {counter ? (
          <AppText variant="label" color={error ? 'danger' : 'muted'}>
            {counter}
          </AppText>
        ) : null}
      </View>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        {children}
      </View>
      {error ? (
        <AppText role="alert" variant="label" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="label" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between' },
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    minHeight: sizes.control,
    paddingHorizontal: spacing.xs,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
});
