import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useServices } from '../../../hooks/useRuntime';
import { colors, radii, spacing, typography } from '../../../theme';
import { groupDigits } from '../../../utils/formatNumbers';
import { AppText } from '../../ui';
import type { TimedCode } from '../hooks/usePresentCode';
import { CodeCountdown } from './CodeCountdown';

// Twenty digits are 145 modules in Code 128, and 21 by 21 in a QR code.
const BARCODE_MODULE_COUNT = 145;
const BARCODE_QUIET_MODULE_COUNT = 12;
const QR_MODULE_COUNT = 21;
const QR_QUIET_MODULE_COUNT = 4;

interface CodeCardProps {
  code: TimedCode;
}

export function CodeCard({ code }: CodeCardProps): ReactElement {
  const { t } = useTranslation();
  const { BarcodeView } = useServices().barcode;
  const isCompact = useIsCompactScreen();
  const cardWidth = useWindowDimensions().width - 2 * spacing.screen;
  const barcodeModuleWidth =
    cardWidth / (BARCODE_MODULE_COUNT + 2 * BARCODE_QUIET_MODULE_COUNT);
  const qrModuleSize = isCompact ? 5 : 8;

  return (
    <View style={[styles.card, isCompact && styles.compactCard]}>
      <View accessible role="img" aria-label={t('showCode.barcode')}>
        <BarcodeView
          digits={code.token}
          width={barcodeModuleWidth * BARCODE_MODULE_COUNT}
          height={isCompact ? 56 : 88}
        />
      </View>
      <AppText
        variant="code"
        color="onFill"
        allowFontScaling={false}
        style={[styles.digits, isCompact && styles.compactDigits]}
      >
        {groupDigits(code.token)}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t('showCode.qrCode')}
        style={{ padding: qrModuleSize * QR_QUIET_MODULE_COUNT }}
      >
        <QRCode value={code.token} size={qrModuleSize * QR_MODULE_COUNT} />
      </View>
      <CodeCountdown code={code} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    backgroundColor: colors.paper,
    borderRadius: radii.card,
    paddingBottom: spacing.screen,
    paddingTop: spacing.xxl,
  },
  compactCard: { paddingBottom: spacing.sm, paddingTop: spacing.lg },
  digits: { marginTop: spacing.xs },
  compactDigits: { fontSize: typography.body.fontSize },
});
