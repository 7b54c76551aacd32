import { useReducer, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { spacing } from '../../../theme';
import { formatYen } from '../../../utils/formatNumbers';
import { AmountText, AppText, Keypad, Screen } from '../../ui';
import { reduceAmount } from '../utils/amountReducer';

interface AmountFormProps {
  header: ReactNode;
  counterparty: ReactNode;
  accountPicker: ReactNode;
  initialAmountYen?: number;
  isKeypadHidden?: boolean;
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
  maxAmountYen,
  hint,
  overLimitMessage,
  renderFooter,
}: AmountFormProps): ReactElement {
  const [amountYen, pressKey] = useReducer(reduceAmount, initialAmountYen);
  const isCompact = useIsCompactScreen();
  const isOverLimit = amountYen > maxAmountYen;
  const validColor = amountYen > 0 ? 'text' : 'muted';
  useAnnouncement(isOverLimit ? overLimitMessage : formatYen(amountYen));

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
              {overLimitMessage}
            </AppText>
          ) : (
            <AppText variant="label" color="muted" align="center">
              {hint}
            </AppText>
          )}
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
