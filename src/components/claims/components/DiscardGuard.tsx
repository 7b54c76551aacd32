import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { Confirmation, Sheet } from '../../ui';

interface DiscardGuardProps {
  isActive: boolean;
}

/** While active, asks before Back discards the typed text. */
export function DiscardGuard({
  isActive,
}: DiscardGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setLeaveAction(data.action));

  return leaveAction ? (
    <Sheet
      title={t('claims.discardTitle')}
      onClose={() => setLeaveAction(undefined)}
    >
      <Confirmation
        message={t('claims.discardMessage')}
        confirmLabel={t('claims.discardAction')}
        onConfirm={() => navigation.dispatch(leaveAction)}
        onCancel={() => setLeaveAction(undefined)}
      />
    </Sheet>
  ) : null;
}
