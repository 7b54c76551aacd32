import type { CategoryColor } from '../../../theme';
import type { HistoryFilter } from '../../../types/api';

interface SpendingType {
  type: NonNullable<HistoryFilter['type']>;
  color: CategoryColor;
}

export const SPENDING_TYPES: SpendingType[] = [
  { type: 'payment', color: 'accent' },
  { type: 'transfer', color: 'mint' },
  { type: 'taxPayment', color: 'violet' },
];
