import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import type { Schemas } from '../../../types/api';
import { CATEGORY_STYLES } from '../../common';
import { ChipGroup } from '../../ui';

type Category = Schemas['MerchantCategory'];

const CATEGORIES = Object.keys(CATEGORY_STYLES) as Category[];

interface CategoryChipsProps {
  /** Undefined selects every category. */
  category: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

export function CategoryChips({
  category,
  onChange,
}: CategoryChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      testID="horizontal-list"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChipGroup
        label={t('merchants.categoryLabel')}
        options={[
          { value: undefined, label: t('merchants.allCategories') },
          ...CATEGORIES.map((value) => ({
            value,
            label: t(`merchants.categories.${value}`),
          })),
        ]}
        value={category}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
