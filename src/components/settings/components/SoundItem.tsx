import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences, useServices } from '../../../hooks/useRuntime';
import { SwitchItem, Volume2Icon } from '../../ui';

export function SoundItem(): ReactElement {
  const { t } = useTranslation();
  const { sound } = useServices();
  const { isSoundEnabled, updatePreferences } = usePreferences();

  function handleChange(isOn: boolean): Promise<void> {
    if (isOn) {
      sound.playChime();
    }
    return updatePreferences({ isSoundEnabled: isOn });
  }

  return (
    <SwitchItem
      icon={Volume2Icon}
      title={t('payments.sound')}
      isOn={isSoundEnabled}
      onChange={handleChange}
    />
  );
}
