import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { colors, maxFontScales, sizes } from '../../theme';
import { AppText } from './AppText';
import { DeleteIcon, ScanFaceIcon } from './icons';
import { Touchable } from './Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
] as const;

type CornerKey = '00' | 'biometrics';

export type KeypadKey =
  (typeof DIGIT_ROWS)[number][number] | '0' | 'delete' | CornerKey;

interface KeypadProps {
  /** The key at the bottom left. */
  cornerKey?: CornerKey;
  isDisabled?: boolean;
  onKeyPress: (key: KeypadKey) => void;
}

function renderKeyFace(key: KeypadKey): ReactNode {
  switch (key) {
    case 'delete':
      return <DeleteIcon size={sizes.largeIcon} color={colors.text} />;
    case 'biometrics':
      return <ScanFaceIcon size={28} color={colors.accent} />;
    default:
      return (
        <AppText variant="key" maxFontSizeMultiplier={maxFontScales.fixed}>
          {key}
        </AppText>
      );
  }
}

/** Memoized, so a press does not render the keys again while `onKeyPress` is stable. */
export const Keypad = memo(function KeypadGrid({
  cornerKey,
  isDisabled,
  onKeyPress,
}: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const rows: (readonly (KeypadKey | undefined)[])[] = [
    ...DIGIT_ROWS,
    [cornerKey, '0', 'delete'],
  ];
  const labels: Partial<Record<KeypadKey, string>> = {
    delete: t('common.deleteDigit'),
    biometrics: t('pin.useBiometrics'),
  };

  return (
    <View>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} style={[styles.row, !isCompact && styles.tallRow]}>
          {keys.map((key) =>
            key ? (
              <Touchable
                key={key}
                isRepeatable
                aria-label={labels[key] ?? key}
                disabled={isDisabled}
                style={styles.key}
                onPress={() => onKeyPress(key)}
              >
                {renderKeyFace(key)}
              </Touchable>
            ) : (
              <View key="blank" style={styles.key} />
            )
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tallRow: { height: 60 },
  key: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});
