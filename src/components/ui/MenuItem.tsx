import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, sizes } from '../../theme';
import { AppText } from './AppText';
import { Chevron } from './Chevron';
import type { IconComponent } from './icons';
import { ListItem, type ListItemProps } from './ListItem';

interface MenuItemProps extends Pick<
  ListItemProps,
  'title' | 'subtitle' | 'isDisabled' | 'onPress'
> {
  icon: IconComponent;
  value?: string;
  isDestructive?: boolean;
}

export function MenuItem({
  icon: Icon,
  value,
  isDestructive,
  ...listItemProps
}: MenuItemProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <ListItem
      subtitle={isLargeText ? value : undefined}
      {...listItemProps}
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={
        <Icon
          size={sizes.icon}
          color={isDestructive ? colors.danger : colors.accent}
        />
      }
      trailing={
        <>
          {value && !isLargeText ? (
            <AppText
              variant="label"
              color="muted"
              numberOfLines={1}
              style={styles.value}
            >
              {value}
            </AppText>
          ) : null}
          {!isDestructive && <Chevron />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '32%' },
});
