import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { spacing } from '../../../theme';
import type { Counterparty } from '../../../utils/transactions';
import { NameText } from '../../ui';
import { CounterpartyIcon } from './CounterpartyIcon';

export function CounterpartyHeader(counterparty: Counterparty): ReactElement {
  const isCompact = useIsCompactScreen();
  return (
    <View style={styles.header}>
      {!isCompact && <CounterpartyIcon {...counterparty} size={56} />}
      <NameText
        name={counterparty.name}
        variants={isCompact ? ['bodyBold', 'labelBold'] : ['heading']}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm },
});
