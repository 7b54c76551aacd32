import type { ReactElement } from 'react';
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
      maxFontSizeMultiplier={1.4}
    >
      {text}
    </AppText>
  );
}
