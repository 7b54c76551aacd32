import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useSavedTaxSlips } from '../../../hooks/useSavedTaxSlips';
import { spacing } from '../../../theme';
import { usePrerequisites } from '../../common';
import {
  ActionTiles,
  Button,
  FileTextIcon,
  HandCoinsIcon,
  QrCodeIcon,
  ScanLineIcon,
  SendIcon,
  StoreIcon,
  type TileAction,
} from '../../ui';

interface MoneyActionsProps {
  /** The account that each flow starts with. */
  accountId: string | undefined;
}

export function MoneyActions({ accountId }: MoneyActionsProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactScreen();
  const isLargeText = useIsLargeText();
  const { runIfAbleToPay, prerequisiteSheet } = usePrerequisites();
  const hasSavedSlips = Boolean(useSavedTaxSlips().data?.items.length);
  const gapStyle = isCompact ? styles.compactGap : styles.gap;
  const buttonStyle = isLargeText ? styles.fullWidthButton : styles.button;

  /** A money flow needs a connection, an approved identity and an active account. */
  function guardMoneyFlow(
    openFlow: () => void
  ): Pick<TileAction, 'isDisabled' | 'onPress'> {
    return { isDisabled: !isOnline, onPress: () => runIfAbleToPay(openFlow) };
  }

  const tileActions: TileAction[] = [
    {
      label: t('home.send'),
      icon: SendIcon,
      color: 'mint',
      ...guardMoneyFlow(() => navigate('Send', { accountId })),
    },
    {
      label: t('receive.title'),
      icon: HandCoinsIcon,
      color: 'amber',
      ...guardMoneyFlow(() => navigate('Receive', { accountId })),
    },
    {
      label: t('home.payTax'),
      icon: FileTextIcon,
      color: 'violet',
      ...guardMoneyFlow(() =>
        hasSavedSlips
          ? navigate('TaxSlips', { accountId })
          : navigate('Scan', { accountId, target: 'taxSlip' })
      ),
    },
    {
      label: t('merchants.shortTitle'),
      icon: StoreIcon,
      color: 'cyan',
      onPress: () => navigate('MerchantDirectory'),
    },
  ];

  return (
    <View style={gapStyle}>
      <View style={[styles.buttons, gapStyle]}>
        <Button
          label={t('home.scan')}
          icon={ScanLineIcon}
          style={buttonStyle}
          {...guardMoneyFlow(() =>
            navigate('Scan', { accountId, target: 'anyCode' })
          )}
        />
        <Button
          label={t('home.showCode')}
          icon={QrCodeIcon}
          style={buttonStyle}
          {...guardMoneyFlow(() => navigate('ShowCode', { accountId }))}
        />
      </View>
      <ActionTiles actions={tileActions} />
      {prerequisiteSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { gap: spacing.md },
  compactGap: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexBasis: '40%', flexGrow: 1, minHeight: 60 },
  fullWidthButton: { flexBasis: '100%' },
});
