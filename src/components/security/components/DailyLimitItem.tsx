import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { spacing } from '../../../theme';
import {
  getLimitYen,
  type DailyLimits,
  type LimitType,
} from '../../../utils/dailyLimits';
import { formatYen } from '../../../utils/formatNumbers';
import {
  AppText,
  Chevron,
  ErrorNotice,
  IconTile,
  ListItem,
  Notice,
  ProgressBar,
} from '../../ui';
import { useUpdateLimit } from '../hooks/useUpdateLimit';
import {
  describeScheduledChange,
  formatLimit,
  LIMIT_STYLES,
} from '../utils/limitDisplay';

interface DailyLimitItemProps {
  limits: DailyLimits;
  limitType: LimitType;
}

export function DailyLimitItem({
  limits,
  limitType,
}: DailyLimitItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isCompact = useIsCompactScreen();
  const isLargeText = useIsLargeText();
  const update = useUpdateLimit(limitType);
  const limitYen = getLimitYen(limits, limitType);
  const usedYen = limits.usedYen[limitType];
  const scheduledChange = describeScheduledChange(t, limits, limitType);
  const limitText = (
    <AppText
      variant={limitYen === null ? 'label' : 'number'}
      color={limitYen === null ? 'muted' : 'text'}
    >
      {formatLimit(t, limitYen)}
    </AppText>
  );

  return (
    <>
      <ListItem
        title={t(`dailyLimits.types.${limitType}`)}
        titleVariant={isCompact ? 'label' : 'body'}
        titleAccessory={isLargeText && limitText}
        subtitle={t('dailyLimits.usedToday', { amount: formatYen(usedYen) })}
        leading={!isCompact && <IconTile {...LIMIT_STYLES[limitType]} />}
        trailing={
          <>
            {!isLargeText && limitText}
            <Chevron />
          </>
        }
        onPress={() =>
          navigation.navigate('DailyLimit', { limitType, limitYen })
        }
      />
      {limitYen !== null && (
        <View style={styles.status}>
          <ProgressBar
            fraction={usedYen < limitYen ? usedYen / limitYen : 1}
            color={LIMIT_STYLES[limitType].color}
          />
          {scheduledChange !== undefined && (
            <Notice
              message={scheduledChange}
              action={{
                label: t('dailyLimits.cancelChange'),
                isDisabled: update.isPending,
                onPress: () => update.mutate({ limitYen }),
              }}
            />
          )}
          <ErrorNotice error={update.error} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.md, paddingBottom: spacing.md },
});
