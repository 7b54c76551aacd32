import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../../api/describeError';
import { useAccountSelection } from '../../../hooks/useAccountSelection';
import { useCanPresentSheet } from '../../../hooks/useCanPresentSheet';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useMaintenanceEnd } from '../../../hooks/useMaintenanceEnd';
import { spacing } from '../../../theme';
import type { Credential } from '../../../types/api';
import type { ScreenProps } from '../../../types/navigation';
import {
  AccountPicker,
  PinSheet,
  RemainingLimitNote,
  useDuplicateQuestion,
  useOfflineMessage,
} from '../../common';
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
import { useUnlockCredential } from '../hooks/useUnlockCredential';
import { CodeCard } from './CodeCard';
import { CodePlaceholder } from './CodePlaceholder';

export function ShowCodeScreen({
  navigation,
  route,
}: ScreenProps<'ShowCode'>): ReactElement {
  const { t } = useTranslation();
  const unlockCredential = route.params.credential;
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const canPresentSheet = useCanPresentSheet() && isFocused;
  // Any merchant can charge a code, so every pending payment may be a duplicate.
  const duplicateQuestion = useDuplicateQuestion(
    ({ type }) => type === 'payment'
  );
  const { account, selectAccount } = useAccountSelection(
    route.params.accountId
  );
  const maintenanceEnd = useMaintenanceEnd(account);
  const isAccountUsable = account?.status === 'active' && !maintenanceEnd;
  const isVisible = isFocused && isAppActive && isAccountUsable;
  const {
    code,
    issuedCodeIds,
    polledCharge,
    needsCredential,
    replacementError,
    issueCode,
    retryReplacement,
  } = usePresentCode(account?.id ?? '', isVisible && !unlockCredential);
  const needsPrompt = needsCredential && !unlockCredential;
  useUnlockCredential(unlockCredential, issueShortcutCode);
  useChargeResult(issuedCodeIds, polledCharge);
  useMaxBrightness(isVisible && code !== undefined);
  useOfflineMessage(isVisible && code ? t('showCode.validOffline') : undefined);

  /** If this issues no code, the sheet takes the credential again. */
  async function issueShortcutCode(credential: Credential): Promise<void> {
    if (isAccountUsable && !duplicateQuestion) {
      await issueCode(credential);
    }
  }

  function renderCode(): ReactElement {
    if (maintenanceEnd) {
      return (
        <CodePlaceholder
          message={t('maintenance.notice', { time: maintenanceEnd })}
        />
      );
    }
    if (!isAccountUsable) {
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
    return needsPrompt ? (
      <CodePlaceholder message={t('showCode.locked')} />
    ) : (
      <CodePlaceholder isLoading message={t('showCode.replacing')} />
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
      <View style={styles.details}>
        <AccountPicker account={account} onSelect={selectAccount} />
        {code && <RemainingLimitNote limitType="payment" />}
        {code && (
          <AppText variant="label" color="muted" align="center">
            {t('showCode.instruction')}
          </AppText>
        )}
      </View>
      {needsPrompt && isAccountUsable && canPresentSheet && (
        <PinSheet
          isCancellable
          description={t('showCode.pinDescription')}
          question={duplicateQuestion}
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

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
});
