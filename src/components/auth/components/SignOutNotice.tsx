import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionStore } from '../../../hooks/useRuntime';
import { Notice } from '../../ui';

export function SignOutNotice(): ReactElement | null {
  const { t } = useTranslation();
  const reason = useSessionStore((state) => state.signOutReason);
  if (!reason) {
    return null;
  }
  return reason.type === 'revoked' ? (
    <Notice tone="warning" message={t(`errors.${reason.code}`)} />
  ) : (
    <Notice message={t(`auth.signOutReasons.${reason.type}`)} />
  );
}
