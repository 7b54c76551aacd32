import type { ReactElement } from 'react';
import type { Counterparty } from '../../../utils/transactions';
import { Avatar, FileTextIcon, IconTile } from '../../ui';
import { CATEGORY_STYLES, TAX_STYLES } from '../utils/categoryStyles';

interface CounterpartyIconProps extends Counterparty {
  size?: number;
}

export function CounterpartyIcon({
  type,
  name,
  category = 'other',
  taxType,
  size,
}: CounterpartyIconProps): ReactElement {
  switch (type) {
    case 'payment':
      return <IconTile {...CATEGORY_STYLES[category]} size={size} />;
    case 'taxPayment':
      return taxType ? (
        <IconTile {...TAX_STYLES[taxType]} size={size} />
      ) : (
        <IconTile icon={FileTextIcon} color="violet" size={size} />
      );
    case 'transfer':
    case 'incomingTransfer':
      return <Avatar name={name} size={size} />;
  }
}
