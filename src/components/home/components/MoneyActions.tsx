import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { spacing } from '../../../theme';
import { usePrerequisites } from '../../common';
import {
  Button,
  FileTextIcon,
  QrCodeIcon,
  ScanLineIcon,
  SendIcon,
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
  const actions = [
    {
      label: t('home.scan'),
      icon: ScanLineIcon,
      isPrimary: true,
      openFlow: () => navigate('Scan', { accountId, target: 'anyCode' }),
    },
    {
      label: t('home.showCode'),
      icon: QrCodeIcon,
      isPrimary: true,
      openFlow: () => navigate('ShowCode', { accountId }),
    },
    {
      label: t('home.send'),
      icon: SendIcon,
      isPrimary: false,
      openFlow: () => navigate('Send', { accountId }),
    },
    {
      label: t('home.payTax'),
      icon: FileTextIcon,
      isPrimary: false,
      openFlow: () => navigate('Scan', { accountId, target: 'taxSlip' }),
    },
  ];

  return (
    <View style={styles.grid}>
      {actions.map(({ label, icon, isPrimary, openFlow }) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          variant={isPrimary ? 'primary' : 'secondary'}
          isDisabled={!isOnline}
          style={[
            styles.action,
            isCompact && !isLargeText && styles.stackedAction,
            isLargeText && styles.fullWidthAction,
            isPrimary && styles.primaryAction,
          ]}
          onPress={() => runIfAbleToPay(openFlow)}
        />
      ))}
      {prerequisiteSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexBasis: '40%', flexGrow: 1 },
  stackedAction: { flexDirection: 'column', gap: 2, paddingBottom: spacing.xs },
  fullWidthAction: { flexBasis: '100%' },
  primaryAction: { minHeight: 68 },
});
