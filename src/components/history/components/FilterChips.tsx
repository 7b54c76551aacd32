import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales, radii, spacing } from '../../../theme';
import { formatMonth } from '../../../utils/formatDates';
import { AppText, ChipGroup, Touchable, XIcon } from '../../ui';
import { useAccountOptions } from '../hooks/useAccountOptions';
import type { FilterProps } from './FilterSheet';

const TYPES = [undefined, 'payment', 'transfer', 'taxPayment'] as const;

interface ActiveFilterProps {
  name: string;
  onRemove: () => void;
}

function ActiveFilter({ name, onRemove }: ActiveFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('history.removeFilter', { name })}
      style={styles.target}
      onPress={onRemove}
    >
      <View style={styles.activeFilter}>
        <AppText
          variant="labelBold"
          color="accent"
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {name}
        </AppText>
        <XIcon size={16} color={colors.accent} />
      </View>
    </Touchable>
  );
}

/** The type filter, and a removable chip for each other filter that is on. */
export function FilterChips({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccountOptions().find(
    ({ value }) => value && value === filter.accountId
  );
  return (
    <View>
      <ChipGroup
        label={t('history.type')}
        options={TYPES.map((value) => ({
          value,
          label: value ? t(`history.types.${value}`) : t('history.all'),
        }))}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      <View style={styles.activeFilters}>
        {filter.month ? (
          <ActiveFilter
            name={formatMonth(t, filter.month)}
            onRemove={() => onChange({ ...filter, month: undefined })}
          />
        ) : null}
        {account && (
          <ActiveFilter
            name={account.label}
            onRemove={() => onChange({ ...filter, accountId: undefined })}
          />
        )}
        {filter.status && (
          <ActiveFilter
            name={t(`transactions.statuses.${filter.status}`)}
            onRemove={() => onChange({ ...filter, status: undefined })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  activeFilters: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  target: { justifyContent: 'center', maxWidth: '100%' },
  activeFilter: {
    alignItems: 'center',
    backgroundColor: colors.accentSurface,
    borderColor: colors.accent,
    borderRadius: radii.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
