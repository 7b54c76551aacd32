import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePreferences } from '../../../hooks/useRuntime';
import { LANGUAGE_NAMES } from '../../../i18n';
import { colors, maxFontScales, radii, spacing } from '../../../theme';
import { AppText, LanguagesIcon, Logo, TabTitleBar, Touchable } from '../../ui';

function LanguageSwitch(): ReactElement {
  const { language, updatePreferences } = usePreferences();
  const otherLanguage = language === 'ja' ? 'en' : 'ja';
  return (
    <Touchable
      style={styles.languageSwitch}
      onPress={() => updatePreferences({ language: otherLanguage })}
    >
      <LanguagesIcon size={16} color={colors.text} />
      <AppText variant="label" maxFontSizeMultiplier={maxFontScales.fixed}>
        {LANGUAGE_NAMES[otherLanguage]}
      </AppText>
    </Touchable>
  );
}

export function WelcomeHeader(): ReactElement {
  return (
    <TabTitleBar
      title="Jikapay"
      titleVariant="wordmark"
      leading={<Logo size={30} />}
      trailing={<LanguageSwitch />}
    />
  );
}

const styles = StyleSheet.create({
  languageSwitch: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
