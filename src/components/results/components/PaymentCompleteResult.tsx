import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { spacing } from '../../../theme';
import type { TransactionOfType } from '../../../types/api';
import { ExitButton, getNumberDetail, getTimeDetail } from '../../common';
import { Button, DetailList, RotateCwIcon, Screen } from '../../ui';
import { useChime } from '../hooks/useChime';
import { CompletionHeader } from './CompletionHeader';
import { ElapsedTime } from './ElapsedTime';

interface PaymentCompleteResultProps {
  payment: TransactionOfType<'payment'>;
  isReopened: boolean;
}

/** Made for store staff to read. The pulse and the running timer tell it from a screenshot. */
export function PaymentCompleteResult({
  payment,
  isReopened,
}: PaymentCompleteResultProps): ReactElement {
  const { t } = useTranslation();
  const gap = useIsCompactScreen() ? spacing.sm : spacing.lg;
  const [isFacingStaff, setIsFacingStaff] = useState(false);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(isFacingStaff ? '180deg' : '0deg') }],
  }));
  useChime(isReopened);

  return (
    <Screen
      footer={
        <>
          <Button
            variant="secondary"
            icon={RotateCwIcon}
            label={isFacingStaff ? t('results.faceMe') : t('results.faceStaff')}
            onPress={() => setIsFacingStaff(!isFacingStaff)}
          />
          <ExitButton label={t('common.done')} tab="Home" />
        </>
      }
    >
      <Animated.View style={[styles.receipt, { gap }, rotationStyle]}>
        <CompletionHeader transaction={payment} />
        <DetailList
          valueVariant="number"
          details={[getTimeDetail(t, payment), getNumberDetail(t, payment)]}
        />
        <ElapsedTime since={payment.completedAt ?? payment.createdAt} />
      </Animated.View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  receipt: { flexGrow: 1, justifyContent: 'center' },
});
