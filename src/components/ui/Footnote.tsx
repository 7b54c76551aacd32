import type { ReactElement } from 'react';
import { maxFontScales } from '../../theme';
import { AppText } from './AppText';

interface FootnoteProps {
  text: string;
}

/** Small print beside a screen's primary action. */
export function Footnote({ text }: FootnoteProps): ReactElement {
  return (
    <AppText
      variant="caption"
      color="muted"
      align="center"
      maxFontSizeMultiplier={maxFontScales.compact}
    >
      {text}
    </AppText>
  );
}
