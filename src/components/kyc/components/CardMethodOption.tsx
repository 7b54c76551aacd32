import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme';
import {
  AppText,
  Badge,
  CircleCheckIcon,
  CircleIcon,
  DocumentIllustration,
  Touchable,
} from '../../ui';

interface CardMethodOptionProps {
  isSelected: boolean;
  onPress: () => void;
}

export function CardMethodOption({
  isSelected,
  onPress,
}: CardMethodOptionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selectedOption]}
      onPress={onPress}
    >
      <View style={styles.header}>
        <DocumentIllustration documentType="myNumberCard" width={120} />
        {isSelected ? (
          <CircleCheckIcon size={sizes.largeIcon} color={colors.accent} />
        ) : (
          <CircleIcon size={sizes.largeIcon} color={colors.muted} />
        )}
      </View>
      <AppText variant="heading">{t('card.methodTitle')}</AppText>
      <AppText variant="label" color="secondary">
        {t('card.methodDescription')}
      </AppText>
      <View style={styles.badges}>
        <Badge tone="secondary" label={t('card.duration')} />
        <Badge tone="success" label={t('card.recommended')} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    backgroundColor: colors.surface,
    borderColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    padding: spacing.lg,
  },
  selectedOption: {
    backgroundColor: colors.accentSurface,
    borderColor: colors.accent,
  },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
  },
  badges: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
});
