import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme';
import { Footnote, TextButton } from '../../ui';

export function WelcomeLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { browser, config } = useServices();
  return (
    <View>
      <Footnote text={t('auth.agreement')} />
      <View style={[styles.links, styles.legalLinks]}>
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
      </View>
      <View style={styles.links}>
        <TextButton
          label={t('freeze.lostPhone')}
          onPress={() => navigation.navigate('RemoteFreeze')}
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
    columnGap: spacing.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  legalLinks: { marginTop: -spacing.sm },
});
