import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CloudOffIcon, Notice, StatusHeader } from '../../ui';

export function TaxOutage(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StatusHeader
        icon={CloudOffIcon}
        tone="warning"
        title={t('tax.outageTitle')}
        description={t('tax.outageDescription')}
      />
      <Notice message={t('tax.otherPlaces')} />
    </>
  );
}
