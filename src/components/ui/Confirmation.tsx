import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Notice } from './Notice';

export interface ConfirmationProps {
  message: string;
  warning?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  error?: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The content of a sheet that asks before a destructive action. */
export function Confirmation({
  message,
  warning,
  confirmLabel,
  cancelLabel,
  isLoading,
  error,
  onConfirm,
  onCancel,
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="secondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {warning ? <Notice tone="warning" message={warning} /> : null}
      <ErrorNotice error={error} />
      <Button
        variant="destructive"
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        variant="onSheet"
        label={cancelLabel ?? t('common.cancel')}
        isDisabled={isLoading}
        onPress={onCancel}
      />
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
