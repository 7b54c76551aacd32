import { useReducer, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { spacing } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import { formatYen } from '../../../utils/formatNumbers';
import { reduceAmount } from '../../common';
import {
  AmountText,
  AppText,
  Button,
  IconTile,
  Keypad,
  Screen,
  TextButton,
  TitleBar,
} from '../../ui';
import { LIMIT_STYLES } from '../utils/limitDisplay';
import { LimitChangeSheet } from './LimitChangeSheet';

export function DailyLimitScreen({
  navigation,
  route,
}: ScreenProps<'DailyLimit'>): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const { limitType, limitYen } = route.params;
  const [amountYen, pressKey] = useReducer(reduceAmount, limitYen ?? 0);
  const [newLimitYen, setNewLimitYen] = useState<number | null>();
  useAnnouncement(formatYen(amountYen));

  function handleSave(): void {
    if (amountYen === limitYen) {
      navigation.goBack();
    } else {
      setNewLimitYen(amountYen);
    }
  }

  return (
    <Screen
      header={
        <TitleBar title={t('dailyLimits.title')} onBack={navigation.goBack} />
      }
      footer={
        <>
          <Keypad cornerKey="00" onKeyPress={pressKey} />
          <Button
            label={t('dailyLimits.save')}
            isDisabled={amountYen === 0}
            onPress={handleSave}
          />
        </>
      }
    >
      <View style={styles.amount}>
        {!isCompact && <IconTile {...LIMIT_STYLES[limitType]} size={56} />}
        <AppText variant="heading" align="center">
          {t(`dailyLimits.types.${limitType}`)}
        </AppText>
        <AmountText
          amountYen={amountYen}
          maxFontSize={isCompact ? 40 : 56}
          color={amountYen > 0 ? 'text' : 'muted'}
        />
        <AppText variant="label" color="muted" align="center">
          {t('dailyLimits.hint')}
        </AppText>
      </View>
      {limitYen !== null && (
        <TextButton
          label={t('dailyLimits.remove')}
          onPress={() => setNewLimitYen(null)}
        />
      )}
      {newLimitYen !== undefined && (
        <LimitChangeSheet
          limitType={limitType}
          limitYen={newLimitYen}
          isRaise={(newLimitYen ?? Infinity) > (limitYen ?? Infinity)}
          onSaved={navigation.goBack}
          onClose={() => setNewLimitYen(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  amount: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
  },
});
