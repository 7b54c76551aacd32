import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../types/navigation';
import { LockIcon, Notice, StatusScreen, TitleBar } from '../../ui';
import { RemoteFreezeForm } from './RemoteFreezeForm';

/** Freezes a user from a phone on which they are not signed in. */
export function RemoteFreezeScreen({
  navigation,
}: ScreenProps<'RemoteFreeze'>): ReactElement {
  const { t } = useTranslation();
  const [isFrozen, setIsFrozen] = useState(false);
  const header = (
    <TitleBar title={t('freeze.title')} onBack={navigation.goBack} />
  );

  if (!isFrozen) {
    return (
      <RemoteFreezeForm header={header} onFrozen={() => setIsFrozen(true)} />
    );
  }
  return (
    <StatusScreen
      header={header}
      icon={LockIcon}
      tone="accent"
      title={t('freeze.frozenTitle')}
      description={t('freeze.frozenDescription')}
      action={{ label: t('common.done'), onPress: navigation.goBack }}
    >
      <Notice message={t('freeze.carrierAdvice')} />
    </StatusScreen>
  );
}
