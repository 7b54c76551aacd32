import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { spacing } from '../../../theme';
import type { Transaction } from '../../../types/api';
import { IconTile, NameText } from '../../ui';
import { TYPE_ICONS } from '../utils/statusStyles';

interface CounterpartyHeaderProps {
  type: Transaction['type'];
  name: string;
}

export function CounterpartyHeader({
  type,
  name,
}: CounterpartyHeaderProps): ReactElement {
  const isCompact = useIsCompactScreen();
  return (
    <View style={styles.header}>
      {!isCompact && <IconTile icon={TYPE_ICONS[type]} size={56} />}
      <NameText
        name={name}
        variants={isCompact ? ['bodyBold', 'labelBold'] : ['heading']}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm },
});
