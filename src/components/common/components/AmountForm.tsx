import { useReducer, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useRemainingYen } from '../../../hooks/useDailyLimits';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { spacing } from '../../../theme';
import type { LimitType } from '../../../utils/dailyLimits';
import { formatYen } from '../../../utils/formatNumbers';
import { AmountText, AppText, Keypad, Screen } from '../../ui';
import { reduceAmount } from '../utils/amountReducer';
import { RemainingLimitNote } from './RemainingLimitNote';

interface AmountFormProps {
  header: ReactNode;
  counterparty: ReactNode;
  accountPicker: ReactNode;
  initialAmountYen?: number;
  isKeypadHidden?: boolean;
  dailyLimitType: LimitType;
  maxAmountYen: number;
  hint: string;
  overLimitMessage: string;
  renderFooter: (amountYen: number, isValid: boolean) => ReactNode;
}

/** Owns the amount, so that a key press renders none of the elements that the screen passes in. */
export function AmountForm({
  header,
  counterparty,
  accountPicker,
  initialAmountYen = 0,
  isKeypadHidden,
  dailyLimitType,
  maxAmountYen,
  hint,
  overLimitMessage,
  renderFooter,
}: AmountFormProps): ReactElement {
  const { t } = useTranslation();
  const [amountYen, pressKey] = useReducer(reduceAmount, initialAmountYen);
  const isCompact = useIsCompactScreen();
  const remainingYen = useRemainingYen(dailyLimitType);
  const isOverLimit = amountYen > Math.min(maxAmountYen, remainingYen);
  const limitMessage =
    remainingYen < maxAmountYen ? t('dailyLimits.exceeded') : overLimitMessage;
  const validColor = amountYen > 0 ? 'text' : 'muted';
  useAnnouncement(isOverLimit ? limitMessage : formatYen(amountYen));

  return (
    <Screen
      header={header}
      footer={
        <>
          {!isKeypadHidden && <Keypad cornerKey="00" onKeyPress={pressKey} />}
          {renderFooter(amountYen, amountYen > 0 && !isOverLimit)}
        </>
      }
    >
      <View style={styles.content}>
        {counterparty}
        <View style={styles.amount}>
          <AmountText
            amountYen={amountYen}
            maxFontSize={isCompact ? 40 : 56}
            color={isOverLimit ? 'danger' : validColor}
          />
          {isOverLimit ? (
            <AppText
              role="alert"
              variant="labelBold"
              color="danger"
              align="center"
            >
              {limitMessage}
            </AppText>
          ) : (
            <AppText variant="label" color="muted" align="center">
              {hint}
            </AppText>
          )}
          <RemainingLimitNote limitType={dailyLimitType} />
        </View>
        {accountPicker}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xs },
  amount: { flexGrow: 1, justifyContent: 'center' },
});
