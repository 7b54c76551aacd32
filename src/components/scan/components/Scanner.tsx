import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { useServices } from '../../../hooks/useRuntime';
import { CameraGate } from '../../common';
import { FlashlightIcon, IconButton, Screen, TitleBar } from '../../ui';
import { ScanFrame } from './ScanFrame';

interface ScannerProps {
  title: string;
  instruction: string | undefined;
  isBusy: boolean;
  /** Stops the camera while a system screen covers it. */
  isPaused?: boolean;
  /** It is also shown without the camera permission. */
  footer: ReactNode;
  onScan: (qrPayload: string) => void;
  onClose: () => void;
}

/** The layout of a screen that reads QR codes with the camera. */
export function Scanner({
  title,
  instruction,
  isBusy,
  isPaused,
  footer,
  onScan,
  onClose,
}: ScannerProps): ReactElement {
  const { t } = useTranslation();
  const { ScannerView } = useServices().camera;
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isTorchOn, setIsTorchOn] = useState(false);

  const torchButton = (
    <IconButton
      icon={FlashlightIcon}
      color={isTorchOn ? 'accent' : 'text'}
      label={isTorchOn ? t('scan.torchOff') : t('scan.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <CameraGate
      purpose={t('scan.cameraPurpose')}
      header={<TitleBar title={title} onClose={onClose} />}
      footer={footer}
      renderCamera={(onError) => (
        <Screen
          isScrollable={false}
          header={
            <TitleBar title={title} trailing={torchButton} onClose={onClose} />
          }
          footer={footer}
        >
          <View style={StyleSheet.absoluteFill}>
            <ScannerView
              isActive={isFocused && isAppActive && !isPaused}
              isTorchOn={isTorchOn}
              onScan={(scannedText) => onScan(scannedText.trim())}
              onError={onError}
            />
          </View>
          <ScanFrame instruction={instruction} isBusy={isBusy} />
        </Screen>
      )}
    />
  );
}
