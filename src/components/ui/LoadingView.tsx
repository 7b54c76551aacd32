import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

/** Screen readers announce its children as one loading indicator. */
export function LoadingView(
  props: Pick<ViewProps, 'children' | 'style'>
): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      {...props}
    />
  );
}
