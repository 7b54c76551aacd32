import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useHapticFeedback } from '../../../hooks/useHapticFeedback';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { spacing } from '../../../theme';
import type { Transaction } from '../../../types/api';
import { formatYen } from '../../../utils/formatNumbers';
import { formatEntryTitle } from '../../../utils/transactions';
import { AmountText, AppText, CheckIcon, NameText, StatusIcon } from '../../ui';

interface CompletionHeaderProps {
  transaction: Transaction;
}

export function CompletionHeader({
  transaction,
}: CompletionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const title = t(`results.completedTitles.${transaction.type}`);
  useAnnouncement(`${title} ${formatYen(transaction.amountYen)}`);
  useHapticFeedback('success');
  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <StatusIcon isPulsing icon={CheckIcon} tone="success" />
      <AppText role="heading" variant="heading" color="success" align="center">
        {title}
      </AppText>
      <View>
        <NameText
          name={formatEntryTitle(t, transaction)}
          variants={isCompact ? ['title', 'heading'] : ['display', 'title']}
        />
        <AmountText
          amountYen={transaction.amountYen}
          maxFontSize={isCompact ? 48 : 64}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.lg },
  compactHeader: { gap: spacing.xs, paddingTop: spacing.xs },
});
