import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../types/navigation';
import { TransactionResult } from './TransactionResult';

export function TransactionResultScreen({
  route,
}: ScreenProps<'TransactionResult'>): ReactElement {
  return <TransactionResult {...route.params} />;
}
