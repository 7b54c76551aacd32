import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { colors, radii, spacing } from '../../../theme';
import type { PaymentRequest } from '../../../types/api';
import { formatRelativeTime } from '../../../utils/formatDates';
import { AmountText, AppText, Avatar } from '../../ui';

interface RequestCardProps {
  request: PaymentRequest;
}

/** The QR code of an open request, with the name and the amount that its payer will see. */
export function RequestCard({ request }: RequestCardProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const { requesterName, url, amountYen, message, expiresAt } = request;
  const avatarSize = isCompact ? 40 : 64;

  return (
    <View style={[styles.card, { marginTop: avatarSize / 2 }]}>
      <View style={[styles.avatar, { marginTop: -avatarSize / 2 }]}>
        <Avatar name={requesterName} size={avatarSize} />
      </View>
      <AppText variant="heading" color="onFill" align="center">
        {requesterName}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t('receive.qrCode')}
        style={styles.code}
      >
        <QRCode value={url} size={isCompact ? 148 : 198} />
      </View>
      {amountYen !== null && (
        <AmountText amountYen={amountYen} maxFontSize={32} color="onFill" />
      )}
      {message ? (
        <AppText variant="label" color="onFill" align="center">
          {message}
        </AppText>
      ) : null}
      <AppText variant="caption" color="paperMuted" align="center">
        {t('receive.validUntil', { time: formatRelativeTime(t, expiresAt) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    backgroundColor: colors.paper,
    borderRadius: radii.card,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  avatar: { marginBottom: spacing.xs },
  code: { padding: spacing.lg },
});
