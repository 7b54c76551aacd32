import { useState, type ReactElement } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, SelectField, Sheet } from '../../ui';
import { formatMonthlyDay, LAST_DAY_OF_MONTH } from '../utils/monthlyReminders';

const DAYS = Array.from({ length: LAST_DAY_OF_MONTH }, (_, index) => index + 1);

/** The `dayOfMonth` field of the enclosing form. */
export function DayOfMonthField(): ReactElement {
  const { t } = useTranslation();
  const { input } = useField<number>('dayOfMonth');
  const [isOpen, setIsOpen] = useState(false);
  const label = t('reminders.dayOfMonth');

  function handleChange(dayOfMonth: number): void {
    setIsOpen(false);
    input.onChange(dayOfMonth);
  }

  return (
    <>
      <SelectField
        label={label}
        value={formatMonthlyDay(t, input.value)}
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ChipGroup
            label={label}
            options={DAYS.map((day) => ({
              value: day,
              label:
                day === LAST_DAY_OF_MONTH
                  ? t('reminders.endOfMonth')
                  : String(day).padStart(2, '0'),
            }))}
            value={input.value}
            onChange={handleChange}
          />
        </Sheet>
      )}
    </>
  );
}
