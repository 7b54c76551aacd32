import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { spacing, typography, type ColorName } from '../../theme';
import { formatYen } from '../../utils/formatNumbers';
import { AppText } from './AppText';

/** The width of a digit of the amount font, as a fraction of its size. */
const DIGIT_WIDTH_RATIO = 0.68;
const LINE_HEIGHT_RATIO = 1.22;

interface AmountTextProps {
  amountYen: number;
  color?: ColorName;
  maxFontSize?: 40 | 48 | 56 | 64;
}

/** A large amount that shrinks to stay on one line. */
export function AmountText({
  amountYen,
  color,
  maxFontSize,
}: AmountTextProps): ReactElement {
  const { width } = useWindowDimensions();
  const text = formatYen(amountYen);
  const fittingFontSize =
    (width - 4 * spacing.screen) / (text.length * DIGIT_WIDTH_RATIO);
  const fontSize = Math.min(
    maxFontSize ?? typography.amount.fontSize,
    fittingFontSize
  );
  return (
    <AppText
      variant="amount"
      color={color}
      align="center"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) }}
    >
      {text}
    </AppText>
  );
}
