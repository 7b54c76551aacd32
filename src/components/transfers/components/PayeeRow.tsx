import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { spacing } from '../../../theme';
import type { Schemas } from '../../../types/api';
import { BellIcon, IconButton, Trash2Icon } from '../../ui';
import { usePayeeReminders } from '../hooks/usePayeeReminders';
import { PayeeItem } from './PayeeItem';

interface PayeeRowProps {
  payee: Schemas['Payee'];
  accountId: string | undefined;
  onDelete: () => void;
}

/** A payee with the buttons that manage it. */
export function PayeeRow({
  payee,
  accountId,
  onDelete,
}: PayeeRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const reminders = usePayeeReminders().data;
  const reminder = reminders?.find(({ payeeId }) => payeeId === payee.id);
  const name = payee.resolvedName;

  return (
    <View style={styles.row}>
      <View style={styles.payee}>
        <PayeeItem payee={payee} accountId={accountId} reminder={reminder} />
      </View>
      {/* A request expires before the next month's reminder. */}
      {payee.destination.method !== 'request' && (
        <IconButton
          icon={BellIcon}
          color={reminder ? 'accent' : 'muted'}
          label={t('reminders.editLabel', { name })}
          isDisabled={!reminders}
          onPress={() =>
            navigation.navigate('PayeeReminder', { payee, reminder })
          }
        />
      )}
      <IconButton
        icon={Trash2Icon}
        color="muted"
        label={t('payees.deleteLabel', { name })}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -spacing.sm },
  payee: { flex: 1 },
});
