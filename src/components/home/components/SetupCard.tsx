import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useUser } from '../../../hooks/useUser';
import { colors, radii, spacing } from '../../../theme';
import { AppText, Button, IdCardIcon, LandmarkIcon } from '../../ui';

/** Takes the place of the account cards, and leads to the next step of the setup. */
export function SetupCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const kycStatus = useUser().data?.kycStatus ?? 'approved';
  const isApproved = kycStatus === 'approved';
  const step = isApproved ? 'noAccount' : kycStatus;
  const Icon = isApproved ? LandmarkIcon : IdCardIcon;
  return (
    <View style={styles.card}>
      <View style={styles.titleRow}>
        <Icon size={28} color={colors.accent} />
        <AppText role="heading" variant="heading">
          {t(`prerequisites.${step}.title`)}
        </AppText>
      </View>
      <AppText variant="label" color="secondary">
        {t(`prerequisites.${step}.description`)}
      </AppText>
      <Button
        variant={step === 'pending' ? 'onSheet' : 'primary'}
        label={t(`prerequisites.${step}.action`)}
        onPress={() =>
          navigation.navigate(isApproved ? 'LinkAccount' : 'KycStatus')
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.accentSurface,
    borderColor: colors.accent,
    borderRadius: radii.card,
    borderWidth: 1,
    gap: spacing.md,
    padding: spacing.screen,
  },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
});
