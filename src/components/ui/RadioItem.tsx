import type { ReactElement } from 'react';
import { colors, sizes } from '../../theme';
import { CircleCheckIcon, CircleIcon } from './icons';
import { ListItem, type ListItemProps } from './ListItem';

interface RadioItemProps extends Omit<ListItemProps, 'trailing'> {
  isSelected: boolean;
}

export function RadioItem({
  isSelected,
  ...listItemProps
}: RadioItemProps): ReactElement {
  const Icon = isSelected ? CircleCheckIcon : CircleIcon;
  return (
    <ListItem
      {...listItemProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          size={sizes.largeIcon}
          color={isSelected ? colors.accent : colors.muted}
        />
      }
    />
  );
}
