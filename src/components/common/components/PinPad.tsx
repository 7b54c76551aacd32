import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsSlow } from '../../../hooks/useIsSlow';
import { colors, radii, spacing, typography } from '../../../theme';
import { AppText, guardLatestTap, Keypad, type KeypadKey } from '../../ui';

const PIN_LENGTH = 6;

interface PinPadProps {
  description: string;
  errorMessage?: string;
  isBusy?: boolean;
  /** Fires on the sixth digit. The pad then clears itself. */
  onComplete: (pin: string) => void;
  onBiometricsPress?: () => void;
}

export function PinPad({
  description,
  errorMessage,
  isBusy = false,
  onComplete,
  onBiometricsPress,
}: PinPadProps): ReactElement {
  const { t } = useTranslation();
  const [digitCount, setDigitCount] = useState(0);
  // Refs keep the key handler stable, and correct for presses that arrive between renders.
  const digitsRef = useRef('');
  const handlersRef = useRef({ onComplete, onBiometricsPress });
  useLayoutEffect(() => {
    handlersRef.current = { onComplete, onBiometricsPress };
  });
  const isSlow = useIsSlow(isBusy, description);
  const message = isSlow ? t('common.slowConnection') : errorMessage;
  useAnnouncement(message);

  const handleKeyPress = useCallback((key: KeypadKey) => {
    if (key === 'biometrics') {
      handlersRef.current.onBiometricsPress?.();
      return;
    }
    const digits =
      key === 'delete'
        ? digitsRef.current.slice(0, -1)
        : digitsRef.current + key;
    const isComplete = digits.length === PIN_LENGTH;
    digitsRef.current = isComplete ? '' : digits;
    setDigitCount(digitsRef.current.length);
    if (isComplete) {
      guardLatestTap();
      handlersRef.current.onComplete(digits);
    }
  }, []);

  return (
    <View style={styles.pad}>
      <View style={styles.status}>
        <AppText variant="label" color="secondary" align="center">
          {description}
        </AppText>
        <View
          accessible
          role="img"
          aria-label={
            isBusy ? t('common.processing') : t('pin.progress', { digitCount })
          }
          style={styles.dots}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            Array.from({ length: PIN_LENGTH }, (_, index) => (
              <View
                key={index}
                style={[styles.dot, index < digitCount && styles.filledDot]}
              />
            ))
          )}
        </View>
        <AppText
          role={message ? 'alert' : undefined}
          variant="label"
          color={isSlow ? 'warning' : 'danger'}
          align="center"
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      <Keypad
        cornerKey={onBiometricsPress && 'biometrics'}
        isDisabled={isBusy}
        onKeyPress={handleKeyPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1 },
  status: { flexGrow: 1, justifyContent: 'center' },
  dots: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.lg,
    height: 40,
    justifyContent: 'center',
    marginTop: spacing.lg,
  },
  dot: {
    borderColor: colors.muted,
    borderRadius: radii.pill,
    borderWidth: 2,
    height: 16,
    width: 16,
  },
  filledDot: { backgroundColor: colors.accent, borderColor: colors.accent },
  message: { minHeight: typography.label.lineHeight },
});
