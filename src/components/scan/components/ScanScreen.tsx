import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useRuntime';
import type { ScreenProps } from '../../../types/navigation';
import { CameraGate } from '../../common';
import {
  Button,
  FlashlightIcon,
  IconButton,
  Notice,
  QrCodeIcon,
  Screen,
  TitleBar,
} from '../../ui';
import { useCodeRouting } from '../hooks/useCodeRouting';
import { ScanFrame } from './ScanFrame';

export function ScanScreen({
  navigation,
  route,
}: ScreenProps<'Scan'>): ReactElement {
  const { t } = useTranslation();
  const { accountId, target } = route.params;
  const { ScannerView } = useServices().camera;
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { isResolving, errorMessage, handleScan, resetScanner } =
    useCodeRouting(accountId);
  // With large text, an error leaves room for the frame only.
  const isErrorOnly = isLargeText && errorMessage !== undefined;
  const instruction = isResolving
    ? t('scan.resolving')
    : t(`scan.instructions.${target}`);

  const torchButton = (
    <IconButton
      icon={FlashlightIcon}
      color={isTorchOn ? 'accent' : 'text'}
      label={isTorchOn ? t('scan.torchOff') : t('scan.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  const titleBarProps = {
    title: t(`scan.titles.${target}`),
    onClose: navigation.goBack,
  };
  const footer = (
    <>
      {errorMessage !== undefined && (
        <Notice
          tone="danger"
          message={errorMessage}
          action={{ label: t('scan.again'), onPress: resetScanner }}
        />
      )}
      {target === 'taxSlip' && errorMessage === undefined && !isLargeText && (
        <Notice message={t('tax.supportedTypes')} />
      )}
      {target === 'anyCode' && !isErrorOnly && (
        <Button
          variant="secondary"
          icon={QrCodeIcon}
          label={t('scan.showCodeInstead')}
          isDisabled={!isOnline}
          onPress={() => navigation.replace('ShowCode', { accountId })}
        />
      )}
    </>
  );

  return (
    <CameraGate
      purpose={t('scan.cameraPurpose')}
      header={<TitleBar {...titleBarProps} />}
      footer={footer}
      renderCamera={(onError) => (
        <Screen
          isScrollable={false}
          header={<TitleBar {...titleBarProps} trailing={torchButton} />}
          footer={footer}
        >
          <View style={StyleSheet.absoluteFill}>
            <ScannerView
              isActive={isFocused && isAppActive}
              isTorchOn={isTorchOn}
              onScan={handleScan}
              onError={onError}
            />
          </View>
          <ScanFrame
            instruction={isErrorOnly ? undefined : instruction}
            isBusy={isResolving}
          />
        </Screen>
      )}
    />
  );
}
