import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../../theme';
import type { SavedTaxSlip } from '../../../types/api';
import {
  describeDueDate,
  formatDueDate,
  formatShortTaxTitle,
} from '../../../utils/formatTax';
import { isDueSoon } from '../../../utils/taxSlips';
import { StatusBadge } from '../../common';
import { CheckIcon, ClockIcon, IconButton, Trash2Icon } from '../../ui';
import { SlipItem } from './SlipItem';

interface SavedSlipItemProps {
  slip: SavedTaxSlip;
  hasReminder: boolean;
  isEditing: boolean;
  isSelected: boolean;
  onDelete: () => void;
  onToggle: () => void;
}

export function SavedSlipItem({
  slip,
  hasReminder,
  isEditing,
  isSelected,
  onDelete,
  onToggle,
}: SavedSlipItemProps): ReactElement {
  const { t } = useTranslation();
  const { amountYen, dueDate } = slip;
  const isUrgent = isDueSoon(dueDate);
  const rowProps = {
    title: formatShortTaxTitle(t, slip),
    subtitle: formatDueDate(t, dueDate),
    amountYen,
  };

  if (isEditing) {
    return (
      <SlipItem
        {...rowProps}
        leading={
          <View style={styles.deleteButton}>
            <IconButton
              icon={Trash2Icon}
              color="danger"
              label={t('tax.saved.deleteSlip', { name: rowProps.title })}
              onPress={onDelete}
            />
          </View>
        }
      />
    );
  }
  if (slip.isPaymentPending) {
    return (
      <SlipItem
        {...rowProps}
        badge={<StatusBadge status="pending" />}
        leading={<ClockIcon size={sizes.largeIcon} color={colors.warning} />}
      />
    );
  }
  return (
    <SlipItem
      {...rowProps}
      role="checkbox"
      aria-checked={isSelected}
      subtitle={
        hasReminder && !isUrgent
          ? `${rowProps.subtitle} · ${t('tax.saved.reminder')}`
          : describeDueDate(t, dueDate)
      }
      subtitleColor={isUrgent ? 'warning' : 'muted'}
      leading={
        <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
          {isSelected && (
            <CheckIcon size={16} strokeWidth={3} color={colors.onFill} />
          )}
        </View>
      }
      onPress={onToggle}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    alignItems: 'center',
    borderColor: colors.muted,
    borderRadius: radii.pill,
    borderWidth: 2,
    height: sizes.largeIcon,
    justifyContent: 'center',
    width: sizes.largeIcon,
  },
  checkedBox: { backgroundColor: colors.accent, borderColor: colors.accent },
  // Its icon takes the position of the checkbox.
  deleteButton: { margin: (sizes.largeIcon - sizes.touchTarget) / 2 },
});
