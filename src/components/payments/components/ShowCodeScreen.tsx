import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api/describeError';
import { useAccountSelection } from '../../../hooks/useAccountSelection';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ScreenProps } from '../../../types/navigation';
import { AccountPicker, PinSheet } from '../../common';
import {
  AppText,
  Button,
  Footnote,
  ScanLineIcon,
  Screen,
  TitleBar,
} from '../../ui';
import { useChargeResult } from '../hooks/useChargeResult';
import { useMaxBrightness } from '../hooks/useMaxBrightness';
import { usePresentCode } from '../hooks/usePresentCode';
import { CodeCard } from './CodeCard';
import { CodePlaceholder } from './CodePlaceholder';

export function ShowCodeScreen({
  navigation,
  route,
}: ScreenProps<'ShowCode'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const { account, selectAccount } = useAccountSelection(
    route.params.accountId
  );
  const isAccountActive = account?.status === 'active';
  const isVisible = isFocused && isAppActive && isAccountActive;
  const {
    code,
    issuedCodeIds,
    needsCredential,
    replacementError,
    issueCode,
    retryReplacement,
  } = usePresentCode(account?.id ?? '', isVisible);
  useChargeResult(issuedCodeIds);
  useMaxBrightness(isVisible && code !== undefined);

  function renderCode(): ReactElement {
    if (!isAccountActive) {
      return <CodePlaceholder message={t('errors.ACCOUNT_NOT_ACTIVE')} />;
    }
    if (code) {
      return <CodeCard code={code} />;
    }
    if (!isOnline) {
      return <CodePlaceholder message={t('showCode.offline')} />;
    }
    if (replacementError) {
      return (
        <CodePlaceholder
          message={describeError(t, replacementError)}
          onRetry={retryReplacement}
        />
      );
    }
    return (
      <CodePlaceholder
        message={
          needsCredential ? t('showCode.locked') : t('showCode.replacing')
        }
      />
    );
  }

  return (
    <Screen
      header={
        <TitleBar title={t('home.showCode')} onClose={navigation.goBack} />
      }
      footer={
        <>
          <Button
            variant="secondary"
            icon={ScanLineIcon}
            label={t('payments.scanToPay')}
            isDisabled={!isOnline}
            onPress={() =>
              navigation.replace('Scan', {
                accountId: account?.id,
                target: 'anyCode',
              })
            }
          />
          <Footnote text={t('submission.compensation')} />
        </>
      }
    >
      {renderCode()}
      <AccountPicker account={account} onSelect={selectAccount} />
      {code && (
        <AppText variant="label" color="muted" align="center">
          {t('showCode.instruction')}
        </AppText>
      )}
      {needsCredential && isAccountActive && isFocused && (
        <PinSheet
          description={t('showCode.pinDescription')}
          onPin={(pin) => issueCode({ pin })}
          onBiometricSecret={(biometricSecret) =>
            issueCode({ biometricSecret })
          }
          onClose={navigation.goBack}
        />
      )}
    </Screen>
  );
}
