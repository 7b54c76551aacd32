import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useRuntime';
import type { ScreenProps } from '../../../types/navigation';
import {
  Button,
  Card,
  ClockIcon,
  ExternalLinkIcon,
  FileCheckIcon,
  IconTile,
  ListItem,
  LockIcon,
  MenuItem,
  ReceiptTextIcon,
  Screen,
  ShieldAlertIcon,
  SmartphoneIcon,
  TitleBar,
  type IconTileProps,
} from '../../ui';

interface TopicItemProps extends IconTileProps {
  name: 'lostPhone' | 'unrecognizedPayment' | 'unfinishedPayment';
}

function TopicItem({ name, ...tileProps }: TopicItemProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListItem
      title={t(`support.${name}.title`)}
      titleVariant="bodyBold"
      subtitle={t(`support.${name}.answer`)}
      leading={<IconTile {...tileProps} />}
    />
  );
}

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
      <Card>
        <TopicItem name="lostPhone" icon={SmartphoneIcon} color="cyan" />
        <MenuItem
          icon={LockIcon}
          title={t('freeze.menuTitle')}
          onPress={() => navigation.navigate('Freeze')}
        />
      </Card>
      <Card>
        <TopicItem
          name="unrecognizedPayment"
          icon={ShieldAlertIcon}
          color="rose"
        />
        <MenuItem
          icon={ReceiptTextIcon}
          title={t('results.viewHistory')}
          onPress={() => navigation.popTo('Tabs', { screen: 'History' })}
        />
        <MenuItem
          icon={FileCheckIcon}
          title={t('claims.listTitle')}
          onPress={() => navigation.navigate('Claims')}
        />
      </Card>
      <Card>
        <TopicItem name="unfinishedPayment" icon={ClockIcon} color="amber" />
      </Card>
    </Screen>
  );
}
