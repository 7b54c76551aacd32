import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/describeError';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: unknown;
}

export function ErrorNotice({ error }: ErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  return error ? (
    <Notice tone="danger" message={describeError(t, error)} />
  ) : null;
}
