import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import {
  AppText,
  Button,
  Card,
  ClockIcon,
  ExternalLinkIcon,
  IconTile,
  ListItem,
  Screen,
  ShieldAlertIcon,
  SmartphoneIcon,
  TitleBar,
} from '../../ui';

const TOPICS = [
  { name: 'lostPhone', icon: SmartphoneIcon },
  { name: 'unrecognizedPayment', icon: ShieldAlertIcon },
  { name: 'unfinishedPayment', icon: ClockIcon },
] as const;

export function SupportScreen({
  navigation,
}: ScreenProps<'Support'>): ReactElement {
  const { t } = useTranslation();
  const { browser, config } = useServices();
  return (
    <Screen
      header={
        <TitleBar title={t('settings.support')} onBack={navigation.goBack} />
      }
      footer={
        <Button
          icon={ExternalLinkIcon}
          label={t('settings.contactSupport')}
          onPress={() => browser.openPage(config.supportUrl)}
        />
      }
    >
      {TOPICS.map(({ name, icon }) => (
        <Card key={name}>
          <ListItem
            title={t(`support.${name}.title`)}
            titleVariant="bodyBold"
            leading={<IconTile icon={icon} />}
          />
          <AppText variant="label" color="secondary" style={styles.answer}>
            {t(`support.${name}.answer`)}
          </AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  answer: { paddingVertical: spacing.md },
});
