import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme';
import { Footnote, TextButton } from '../../ui';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { browser, config } = useServices();
  return (
    <View>
      <Footnote text={t('auth.agreement')} />
      <View style={styles.links}>
        <TextButton
          role="link"
          label={t('settings.terms')}
          onPress={() => browser.openPage(config.termsUrl)}
        />
        <TextButton
          role="link"
          label={t('settings.privacy')}
          onPress={() => browser.openPage(config.privacyUrl)}
        />
        <TextButton
          role="link"
          label={t('settings.support')}
          onPress={() => browser.openPage(config.supportUrl)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
