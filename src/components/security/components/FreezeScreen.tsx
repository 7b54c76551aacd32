import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFreeze } from '../../../hooks/useFreeze';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import type { ScreenProps } from '../../../types/navigation';
import {
  AppText,
  Button,
  Card,
  ConfirmationSheet,
  IconTile,
  IdCardIcon,
  ListItem,
  QrCodeIcon,
  Screen,
  SmartphoneIcon,
  TitleBar,
} from '../../ui';
import { FreezeIllustration } from './FreezeIllustration';

const EFFECTS = [
  { name: 'devices', icon: SmartphoneIcon, color: 'cyan' },
  { name: 'payments', icon: QrCodeIcon, color: 'accent' },
  { name: 'recovery', icon: IdCardIcon, color: 'rose' },
] as const;

export function FreezeScreen({
  navigation,
}: ScreenProps<'Freeze'>): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const freeze = useFreeze();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
    freeze.reset();
  }

  return (
    <Screen
      isCentered
      header={<TitleBar title={t('freeze.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          variant="destructive"
          label={t('freeze.action')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <FreezeIllustration />
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        align="center"
      >
        {t('freeze.heading')}
      </AppText>
      <Card>
        {EFFECTS.map(({ name, ...tileProps }) => (
          <ListItem
            key={name}
            title={t(`freeze.effects.${name}.title`)}
            titleVariant={isCompact ? 'label' : 'body'}
            subtitle={t(`freeze.effects.${name}.description`)}
            leading={<IconTile {...tileProps} />}
          />
        ))}
      </Card>
      {isConfirming && (
        <ConfirmationSheet
          title={t('freeze.confirmTitle')}
          isBusy={freeze.isPending}

          message={t('freeze.confirmMessage')}
          confirmLabel={t('freeze.action')}
          isLoading={freeze.isPending}
          error={freeze.error}
          onConfirm={freeze.mutate}
          onCancel={closeSheet}
        />
      )}
    </Screen>
  );
}
