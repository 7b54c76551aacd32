import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationSetting } from '../../../hooks/useNotificationSetting';
import type { SavedTaxSlip } from '../../../types/api';
import { NotificationsOffNotice } from '../../common';
import { Card, Notice, Section, TextButton } from '../../ui';
import type { SlipSelection } from '../hooks/useSlipSelection';
import { DeleteSlipSheet } from './DeleteSlipSheet';
import { SavedSlipItem } from './SavedSlipItem';

interface SavedSlipListProps {
  slips: SavedTaxSlip[];
  selection: SlipSelection;
}

export function SavedSlipList({
  slips,
  selection,
}: SavedSlipListProps): ReactElement {
  const { t } = useTranslation();
  const hasReminders = useNotificationSetting().isOn;
  const [isEditing, setIsEditing] = useState(false);
  const [slipToDelete, setSlipToDelete] = useState<SavedTaxSlip>();

  return (
    <>
      <Section
        title={t('tax.saved.title')}
        trailing={
          <TextButton
            label={isEditing ? t('common.done') : t('tax.saved.edit')}
            onPress={() => setIsEditing(!isEditing)}
          />
        }
      >
        <Card>
          {slips.map((slip) => (
            <SavedSlipItem
              key={slip.id}
              slip={slip}
              hasReminder={hasReminders}
              isEditing={isEditing}
              isSelected={selection.selectedSlips.includes(slip)}
              onDelete={() => setSlipToDelete(slip)}
              onToggle={() => selection.toggleSlip(slip)}
            />
          ))}
        </Card>
      </Section>
      {selection.hasOverlappingSlips && (
        <Notice message={t('tax.saved.overlap')} />
      )}
      <NotificationsOffNotice />
      {slipToDelete && (
        <DeleteSlipSheet
          slip={slipToDelete}
          onClose={() => setSlipToDelete(undefined)}
        />
      )}
    </>
  );
}
