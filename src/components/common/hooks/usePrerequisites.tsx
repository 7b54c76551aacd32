import { useState, type ReactElement } from 'react';
import { useAccounts } from '../../../hooks/useAccounts';
import { useUser } from '../../../hooks/useUser';
import type { LinkedAccount, User } from '../../../types/api';
import {
  PrerequisiteSheet,
  type MissingPrerequisite,
} from '../components/PrerequisiteSheet';

interface Prerequisites {
  /** Runs `action` if the identity is approved. */
  runIfApproved: (action: () => void) => void;
  /** Runs `action` if the identity is approved and an account is active. */
  runIfAbleToPay: (action: () => void) => void;
  /** Render it: it explains why an action did not run. */
  prerequisiteSheet: ReactElement | undefined;
}

// While a query has no data the action runs, and the server enforces the same conditions.

function findIdentityProblem(
  user: User | undefined
): MissingPrerequisite | undefined {
  return user?.kycStatus === 'approved' ? undefined : user?.kycStatus;
}

function findAccountProblem(
  accounts: LinkedAccount[] | undefined
): MissingPrerequisite | undefined {
  if (!accounts || accounts.some(({ status }) => status === 'active')) {
    return undefined;
  }
  return accounts.length === 0 ? 'noAccount' : 'noActiveAccount';
}

export function usePrerequisites(): Prerequisites {
  const identityProblem = findIdentityProblem(useUser().data);
  const accountProblem = findAccountProblem(useAccounts().data);
  const [shownProblem, setShownProblem] = useState<MissingPrerequisite>();

  function runUnlessBlocked(
    problem: MissingPrerequisite | undefined,
    action: () => void
  ): void {
    if (problem) {
      setShownProblem(problem);
    } else {
      action();
    }
  }

  return {
    runIfApproved: (action) => runUnlessBlocked(identityProblem, action),
    runIfAbleToPay: (action) =>
      runUnlessBlocked(identityProblem ?? accountProblem, action),
    prerequisiteSheet: shownProblem && (
      <PrerequisiteSheet
        problem={shownProblem}
        onClose={() => setShownProblem(undefined)}
      />
    ),
  };
}
