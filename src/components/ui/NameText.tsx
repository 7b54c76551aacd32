import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { spacing, type TextVariant, typography } from '../../theme';
import { countCharacters } from '../../utils/text';
import { AppText } from './AppText';

interface NameTextProps {
  name: string;
  /** From the largest to the smallest. */
  variants: TextVariant[];
}

/** A centred name in the first of `variants` that fits on one line. In the last one, it wraps. */
export function NameText({ name, variants }: NameTextProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const lineWidth = width - 2 * spacing.screen;
  // A full-width character is as wide as its font size.
  const fittingVariant = variants.find(
    (variant) =>
      countCharacters(name) * typography[variant].fontSize * fontScale <=
      lineWidth
  );

  return (
    <AppText variant={fittingVariant ?? variants.at(-1)} align="center">
      {name}
    </AppText>
  );
}
