import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui';

export interface NameChangeNoticeProps {
  name: string;
  /** The name at the last transfer to this destination. */
  previousName: string | null;
}

export function NameChangeNotice({
  name,
  previousName,
}: NameChangeNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  return previousName !== null && previousName !== name ? (
    <Notice
      tone="warning"
      message={t('transfers.nameChanged', { previousName })}
    />
  ) : null;
}
