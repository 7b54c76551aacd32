import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import type { PaymentRequest, Schemas } from '../../../types/api';
import { formatYen } from '../../../utils/formatNumbers';
import { CLOSED_REQUEST_STYLES } from '../../common';
import {
  AmountText,
  AppText,
  Badge,
  IconTile,
  ListItem,
  ProgressBar,
  UsersIcon,
} from '../../ui';
import { countReceivedShares, getShareYen } from '../utils/splits';

export interface SplitProps {
  request: PaymentRequest;
  split: Schemas['Split'];
}

export function SplitSummary({ request, split }: SplitProps): ReactElement {
  const { t } = useTranslation();
  const { message, shares, status } = request;
  const receivedYen = getShareYen(split) * countReceivedShares(split, shares);
  const expectedYen = getShareYen(split) * (split.participantCount - 1);

  return (
    <View style={styles.card}>
      <ListItem
        title={message || t('splits.title')}
        titleVariant="bodyBold"
        titleAccessory={
          status !== 'open' && (
            <Badge
              tone={CLOSED_REQUEST_STYLES[status].tone}
              label={t(`splits.statuses.${status}`)}
            />
          )
        }
        subtitle={t('splits.summary', {
          total: formatYen(split.totalYen),
          participantCount: split.participantCount,
        })}
        leading={<IconTile icon={UsersIcon} color="amber" />}
      />
      <View style={styles.amounts}>
        <AmountText amountYen={receivedYen} maxFontSize={32} align="left" />
        <AppText variant="label" color="secondary">
          {t('splits.receivedOf', { amount: formatYen(expectedYen) })}
        </AppText>
      </View>
      <ProgressBar fraction={receivedYen / expectedYen} color="mint" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  amounts: {
    alignItems: 'baseline',
    columnGap: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: spacing.sm,
    marginTop: -spacing.sm,
  },
});
