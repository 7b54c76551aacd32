import type { NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useBackGuard } from '../../../hooks/useBackGuard';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { ConfirmationSheet } from '../../ui';

interface DiscardGuardProps {
  isActive: boolean;
  title: string;
  message: string;
  confirmLabel: string;
}

/** While active, asks before Back discards what the user has entered. */
export function DiscardGuard({
  isActive,
  ...texts
}: DiscardGuardProps): ReactElement | null {
  const navigation = useRootNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();
  useBackGuard(isActive, setLeaveAction);

  return leaveAction ? (
    <ConfirmationSheet
      {...texts}
      onConfirm={() => navigation.dispatch(leaveAction)}
      onCancel={() => setLeaveAction(undefined)}
    />
  ) : null;
}
