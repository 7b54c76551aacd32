import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraIcon, Card, IconTile, IdCardIcon, ListItem } from '../../ui';
import { useKycMethods } from '../hooks/useKycMethods';

const METHOD_STYLES = {
  card: { icon: IdCardIcon, color: 'rose' },
  photos: { icon: CameraIcon, color: 'accent' },
} as const;

/** What each offered method needs. */
export function KycRequirements(): ReactElement | undefined {
  const { t } = useTranslation();
  const methods = useKycMethods().data;
  return (
    methods && (
      <Card>
        {methods.map((method) => (
          <ListItem
            key={method}
            title={t(`kyc.requirements.${method}.title`)}
            subtitle={t(`kyc.requirements.${method}.description`)}
            leading={<IconTile {...METHOD_STYLES[method]} />}
          />
        ))}
      </Card>
    )
  );
}
