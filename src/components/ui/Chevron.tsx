import type { ReactElement } from 'react';
import { colors, sizes } from '../../theme';
import { ChevronRightIcon } from './icons';

/** Ends a row that opens a screen or a sheet. */
export function Chevron(): ReactElement {
  return <ChevronRightIcon size={sizes.icon} color={colors.muted} />;
}
