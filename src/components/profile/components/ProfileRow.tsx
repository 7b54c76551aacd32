import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText, Touchable } from '../../ui';

interface ProfileRowProps {
  label: string;
  value: string;
  /** Omit it for a detail that never changes. */
  onChange?: () => void;
}

export function ProfileRow({
  label,
  value,
  onChange,
}: ProfileRowProps): ReactElement {
  const { t } = useTranslation();
  const texts = (
    <View style={styles.texts}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText>{value}</AppText>
    </View>
  );

  if (!onChange) {
    return <View style={styles.row}>{texts}</View>;
  }
  return (
    <Touchable style={styles.row} onPress={() => onChange()}>
      {texts}
      <AppText variant="labelBold" color="accent">
        {t('common.change')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
