import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { formatYen } from '../../../utils/formatNumbers';
import { AppText, ListItem, type ListItemProps } from '../../ui';

interface SlipItemProps extends ListItemProps {
  amountYen: number;
  badge?: ReactNode;
}

/** A row that ends in a slip's amount. With large text the amount is below the title. */
export function SlipItem({
  amountYen,
  badge,
  trailing,
  ...listItemProps
}: SlipItemProps): ReactElement {
  const isCompact = useIsCompactScreen();
  const isLargeText = useIsLargeText();
  const summary = (
    <View style={isLargeText ? styles.stackedSummary : styles.summary}>
      <AppText variant="number">{formatYen(amountYen)}</AppText>
      {badge}
    </View>
  );
  return (
    <ListItem
      {...listItemProps}
      titleVariant={isCompact ? 'label' : 'body'}
      titleAccessory={isLargeText && summary}
      trailing={
        <>
          {!isLargeText && summary}
          {trailing}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-end' },
  stackedSummary: { alignItems: 'flex-start', width: '100%' },
});
