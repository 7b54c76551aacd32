import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../types/navigation';
import { RecipientCheck } from './RecipientCheck';

/** Resolves a known destination again, because it may now belong to someone else. */
export function SendAgainScreen({
  route,
}: ScreenProps<'SendAgain'>): ReactElement {
  return <RecipientCheck {...route.params} />;
}
