import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../hooks/useToday';
import { formatMonth } from '../../../utils/formatDates';
import { TextButton } from '../../ui';
import { listPeriods, type PeriodUnit } from '../utils/periods';
import { ChipSection } from './ChipSection';

const PAGE_SIZES = { month: 6, year: 3 };

interface PeriodPickerProps {
  unit: PeriodUnit;
  /** Adds the option "All", whose value is undefined. */
  isOptional?: boolean;
  value: string | undefined;
  onChange: (period: string | undefined) => void;
}

/** Offers the latest months or years, and earlier ones on request. */
export function PeriodPicker({
  unit,
  isOptional,
  value,
  onChange,
}: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [pageCount, setPageCount] = useState(1);
  const periods = listPeriods(today, unit, pageCount * PAGE_SIZES[unit]);
  if (value && !periods.includes(value)) {
    periods.push(value);
  }
  const options = periods.map((period) => ({
    value: period,
    label:
      unit === 'month'
        ? formatMonth(t, period)
        : t('history.yearName', { year: period }),
  }));

  return (
    <View>
      <ChipSection
        label={t(`history.periods.${unit}`)}
        options={
          isOptional
            ? [{ value: undefined, label: t('history.all') }, ...options]
            : options
        }
        value={value}
        onChange={onChange}
      />
      <View style={styles.earlierButton}>
        <TextButton
          label={t('history.showEarlier')}
          onPress={() => setPageCount(pageCount + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  earlierButton: { alignItems: 'flex-start' },
});
