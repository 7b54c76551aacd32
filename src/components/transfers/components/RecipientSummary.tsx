import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { colors, spacing } from '../../../theme';
import type { LinkedAccount } from '../../../types/api';
import { BankAvatar } from '../../common';
import { ArrowRightIcon, Avatar, Badge, NameText } from '../../ui';

interface RecipientSummaryProps {
  name: string;
  /** The account that the money would leave. */
  account: LinkedAccount | undefined;
}

export function RecipientSummary({
  name,
  account,
}: RecipientSummaryProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  useAnnouncement(`${t('transfers.recipientName')} ${name}`);
  return (
    <View style={styles.summary}>
      <View style={[styles.avatars, !isCompact && styles.spacedAvatars]}>
        {account && (
          <>
            <BankAvatar bank={account} size={isCompact ? 40 : 56} />
            <ArrowRightIcon size={28} color={colors.muted} />
          </>
        )}
        <Avatar name={name} size={isCompact ? 56 : 88} />
      </View>
      <NameText
        name={name}
        variants={isCompact ? ['title', 'heading'] : ['display', 'title']}
      />
      <Badge tone="accent" label={t('transfers.registeredName')} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs },
  avatars: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  spacedAvatars: { marginBottom: spacing.lg },
});
