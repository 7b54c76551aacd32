import type { ReactElement } from 'react';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { formatYen } from '../../../utils/formatNumbers';
import { AppText, Card, Chevron, IconTile, ListItem } from '../../ui';
import { useAttentionItem } from '../hooks/useAttentionItem';

export function AttentionRow(): ReactElement | null {
  const item = useAttentionItem();
  const isCompact = useIsCompactScreen();
  const isLargeText = useIsLargeText();

  if (!item) {
    return null;
  }
  const amount = item.amountYen !== undefined && (
    <AppText variant="number">{formatYen(item.amountYen)}</AppText>
  );
  return (
    <Card>
      <ListItem
        title={item.title}
        titleVariant={isCompact ? 'label' : 'body'}
        titleAccessory={isLargeText && amount}
        subtitle={item.description}
        leading={
          <IconTile
            icon={item.icon}
            color={item.color}
            size={isCompact ? 32 : 40}
          />
        }
        trailing={
          <>
            {!isLargeText && amount}
            <Chevron />
          </>
        }
        onPress={item.onPress}
      />
    </Card>
  );
}
