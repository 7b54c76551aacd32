import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../hooks/useRuntime';
import { signOut, submitNewPin } from '../../../runtime/session';
import { NewPinPad } from '../../common';
import { Screen, TitleBar } from '../../ui';

export function CreatePinScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <Screen
      header={
        <TitleBar
          title={t('pin.createTitle')}
          onClose={() => signOut(runtime)}
        />
      }
    >
      <NewPinPad onSubmit={(pin) => submitNewPin(runtime, '/auth/pin', pin)} />
    </Screen>
  );
}
