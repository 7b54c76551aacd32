import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { colors, radii, sizes } from '../../../theme';
import { formatYen } from '../../../utils/formatNumbers';
import {
  AppText,
  Avatar,
  BanknoteIcon,
  Card,
  Footnote,
  IconTile,
  ListItem,
  UserIcon,
} from '../../ui';
import { getRemainderYen, getShareYen } from '../utils/splits';
import { CashShareSheet, type CashChange } from './CashShareSheet';
import { ShareAmount } from './ShareAmount';
import { ShareItem } from './ShareItem';
import type { SplitProps } from './SplitSummary';

/** One row for each person: the organizer, the payers in order, the cash shares, and the rest. */
export function ParticipantList({ request, split }: SplitProps): ReactElement {
  const { t } = useTranslation();
  const titleVariant = useIsCompactScreen() ? 'label' : 'body';
  const [cashChange, setCashChange] = useState<CashChange>();
  const { cashShareCount, participantCount } = split;
  const shareYen = getShareYen(split);
  const remainderYen = getRemainderYen(split);
  const unpaidCount =
    participantCount - 1 - request.shares.length - cashShareCount;
  const unpaidStatus = request.status === 'open' ? 'awaited' : 'unpaid';

  return (
    <>
      <Card>
        <ListItem
          title={t('splits.you')}
          titleVariant={titleVariant}
          subtitle={
            remainderYen > 0
              ? t('splits.remainder', { remainderYen })
              : undefined
          }
          leading={<Avatar name={request.requesterName} />}
          trailing={
            <AppText variant="number" color="muted">
              {formatYen(shareYen + remainderYen)}
            </AppText>
          }
        />
        {[...request.shares].reverse().map((share) => (
          <ShareItem key={share.id} share={share} />
        ))}
        {Array.from({ length: cashShareCount }, (_, index) => (
          <ListItem
            key={index}
            title={t('splits.paidInCash')}
            titleVariant={titleVariant}
            leading={<IconTile icon={BanknoteIcon} color="mint" />}
            trailing={<ShareAmount amountYen={shareYen} status="paid" />}
            onPress={() =>
              setCashChange({
                type: 'unmark',
                cashShareCount: cashShareCount - 1,
              })
            }
          />
        ))}
        {Array.from({ length: unpaidCount }, (_, index) => (
          <ListItem
            key={index}
            title={t(`splits.shareStatuses.${unpaidStatus}`)}
            titleVariant={titleVariant}
            titleColor="muted"
            leading={
              <View style={styles.emptyAvatar}>
                <UserIcon size={sizes.icon} color={colors.muted} />
              </View>
            }
            trailing={
              <ShareAmount amountYen={shareYen} status={unpaidStatus} />
            }
            onPress={() =>
              setCashChange({
                type: 'mark',
                cashShareCount: cashShareCount + 1,
              })
            }
          />
        ))}
      </Card>
      {unpaidCount > 0 && <Footnote text={t('splits.cashHint')} />}
      {cashChange && (
        <CashShareSheet
          {...cashChange}
          requestId={request.id}
          onClose={() => setCashChange(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emptyAvatar: {
    alignItems: 'center',
    borderColor: colors.muted,
    borderRadius: radii.pill,
    borderStyle: 'dashed',
    borderWidth: 1,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
});
