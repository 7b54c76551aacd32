import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAliases } from '../../../hooks/useAliases';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useRuntime';
import { useUser } from '../../../hooks/useUser';
import { formatPhone } from '../../../utils/formatNumbers';
import {
  AppText,
  AtSignIcon,
  Card,
  ContactIcon,
  FileTextIcon,
  Footnote,
  GaugeIcon,
  KeyRoundIcon,
  LifeBuoyIcon,
  MenuItem,
  Screen,
  Section,
  ShieldCheckIcon,
  TabTitleBar,
  Trash2Icon,
  UsersIcon,
} from '../../ui';
import { BiometricsItem } from './BiometricsItem';
import { DefaultAccountItem } from './DefaultAccountItem';
import { LanguageItem } from './LanguageItem';
import { NotificationsItem } from './NotificationsItem';
import { SignOutItem } from './SignOutItem';
import { SoundItem } from './SoundItem';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  const { browser, config, device } = useServices();
  const user = useUser().data;
  const aliasCount = useAliases().data?.length;

  return (
    <Screen
      header={
        <TabTitleBar
          title={t('tabs.Settings')}
          trailing={
            user?.phoneVerified && (
              <AppText variant="label" color="muted">
                {formatPhone(user.phone)}
              </AppText>
            )
          }
        />
      }
    >
      <Card>
        <MenuItem
          icon={ContactIcon}
          title={t('profile.title')}
          onPress={() => navigate('Profile')}
        />
      </Card>
      <Section isMinor title={t('settings.paymentSection')}>
        <Card>
          <DefaultAccountItem />
          <MenuItem
            icon={AtSignIcon}
            title={t('aliases.title')}
            value={
              aliasCount ? t('settings.aliasCount', { aliasCount }) : undefined
            }
            onPress={() => navigate('ReceiveSettings')}
          />
          <MenuItem
            icon={UsersIcon}
            title={t('payees.title')}
            onPress={() => navigate('Payees', {})}
          />
        </Card>
      </Section>
      <Section isMinor title={t('settings.securitySection')}>
        <Card>
          <MenuItem
            icon={GaugeIcon}
            title={t('security.menuTitle')}
            onPress={() => navigate('Security')}
          />
          <MenuItem
            icon={KeyRoundIcon}
            title={t('settings.changePin')}
            onPress={() => navigate('ChangePin')}
          />
          <BiometricsItem />
        </Card>
      </Section>
      <Section isMinor title={t('settings.appSection')}>
        <Card>
          <NotificationsItem />
          <SoundItem />
          <LanguageItem />
        </Card>
      </Section>
      <Section isMinor title={t('settings.helpSection')}>
        <Card>
          <MenuItem
            icon={LifeBuoyIcon}
            title={t('settings.support')}
            onPress={() => navigate('Support')}
          />
          <MenuItem
            icon={FileTextIcon}
            title={t('settings.terms')}
            onPress={() => browser.openPage(config.termsUrl)}
          />
          <MenuItem
            icon={ShieldCheckIcon}
            title={t('settings.privacy')}
            onPress={() => browser.openPage(config.privacyUrl)}
          />
        </Card>
      </Section>
      <Card>
        <SignOutItem />
        <MenuItem
          isDestructive
          icon={Trash2Icon}
          title={t('deletion.action')}
          onPress={() => navigate('DeleteUser')}
        />
      </Card>
      <Footnote text={t('settings.version', { version: device.appVersion })} />
    </Screen>
  );
}
