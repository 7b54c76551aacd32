import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  maxFontScales,
  spacing,
  typography,
  type ColorName,
} from '../../theme';
import { formatYen } from '../../utils/formatNumbers';
import { AppText } from './AppText';

/** The width of a digit of the amount font, as a fraction of its size. */
const DIGIT_WIDTH_RATIO = 0.68;
const LINE_HEIGHT_RATIO = 1.22;

interface AmountTextProps {
  amountYen: number;
  color?: ColorName;
  /** At the system's default text size. */
  maxFontSize?: 32 | 40 | 48 | 56 | 64;
  align?: 'left' | 'center';
  /** The default is the width inside a card. */
  maxWidth?: number;
}

/** A large amount that follows the system's text size as far as it fits on one line. */
export function AmountText({
  amountYen,
  color,
  maxFontSize,
  align = 'center',
  maxWidth,
}: AmountTextProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const text = formatYen(amountYen);
  const fittingFontSize =
    (maxWidth ?? width - 4 * spacing.screen) /
    (text.length * DIGIT_WIDTH_RATIO);
  const fontSize = Math.min(
    (maxFontSize ?? typography.amount.fontSize) *
      Math.min(fontScale, maxFontScales.body),
    fittingFontSize
  );
  return (
    <AppText
      variant="amount"
      color={color}
      align={align}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) }}
    >
      {text}
    </AppText>
  );
}
