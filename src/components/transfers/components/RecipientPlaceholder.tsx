import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api/describeError';
import { getRefusalCode } from '../../../api/errors';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Tone } from '../../../theme';
import type { ErrorCode } from '../../../types/api';
import { QueryPlaceholder } from '../../common';
import {
  type IconComponent,
  StatusHeader,
  StatusSkeleton,
  UserXIcon,
} from '../../ui';
import { UnregisteredActions } from './UnregisteredActions';

/** The refusals that describe the recipient, so that a retry cannot help. */
const REFUSAL_STYLES = {
  ALIAS_NOT_REGISTERED: { icon: UserXIcon, tone: 'secondary' },
  RECIPIENT_NOT_FOUND: { icon: UserXIcon, tone: 'secondary' },
} satisfies Partial<Record<ErrorCode, { icon: IconComponent; tone: Tone }>>;

function isFinalRefusal(
  code: ErrorCode | undefined
): code is keyof typeof REFUSAL_STYLES {
  return code !== undefined && code in REFUSAL_STYLES;
}

interface RecipientPlaceholderProps {
  query: UseQueryResult;
  accountId: string | undefined;
}

/** Takes the place of a recipient who is being looked up, or cannot be paid. */
export function RecipientPlaceholder({
  query,
  accountId,
}: RecipientPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const code = getRefusalCode(query.error);

  function openBankAccountForm(): void {
    navigation.popToTop();
    navigation.navigate('Send', { accountId, method: 'account' });
  }

  if (!isFinalRefusal(code)) {
    return <QueryPlaceholder query={query} skeleton={<StatusSkeleton />} />;
  }
  return (
    <>
      <StatusHeader
        {...REFUSAL_STYLES[code]}
        title={t(`transfers.refusalTitles.${code}`)}
        description={describeError(t, query.error)}
      />
      <UnregisteredActions onUseBankAccount={openBankAccountForm} />
    </>
  );
}
