import type { ReactElement } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { getVisibleError } from '../../../utils/validation';
import { FieldFrame, SegmentedControl } from '../../ui';

interface YesNoFieldProps {
  name: string;
  label: string;
}

/** A boolean field of the enclosing form. Neither answer is preselected. */
export function YesNoField({ name, label }: YesNoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { input, meta } = useField<boolean>(name);
  return (
    <FieldFrame label={label} error={getVisibleError(meta)}>
      <View style={styles.control}>
        <SegmentedControl
          label={label}
          options={[
            { value: false, label: t('declaration.no') },
            { value: true, label: t('declaration.yes') },
          ]}
          value={input.value}
          onChange={input.onChange}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, marginHorizontal: -spacing.xs },
});
