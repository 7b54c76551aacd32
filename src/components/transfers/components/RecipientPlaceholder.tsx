import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api/describeError';
import { getRefusalCode } from '../../../api/errors';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { Tone } from '../../../theme';
import type { ErrorCode } from '../../../types/api';
import { CLOSED_REQUEST_STYLES, QueryPlaceholder } from '../../common';
import {
  Button,
  CheckIcon,
  type IconComponent,
  IdCardIcon,
  QrCodeIcon,
  Screen,
  SearchIcon,
  StatusHeader,
  StatusSkeleton,
  UserXIcon,
} from '../../ui';
import { UnregisteredActions } from './UnregisteredActions';

/** The refusals that a retry cannot change. */
const REFUSAL_STYLES = {
  ALIAS_NOT_REGISTERED: { icon: UserXIcon, tone: 'secondary' },
  RECIPIENT_NOT_FOUND: { icon: UserXIcon, tone: 'secondary' },
  KYC_NOT_APPROVED: { icon: IdCardIcon, tone: 'accent' },
  PAYMENT_REQUEST_NOT_FOUND: { icon: SearchIcon, tone: 'secondary' },
  PAYMENT_REQUEST_OWN: { icon: QrCodeIcon, tone: 'accent' },
  // Not green, which would read as this user's completed payment.
  PAYMENT_REQUEST_PAID: { icon: CheckIcon, tone: 'secondary' },
  PAYMENT_REQUEST_CANCELLED: CLOSED_REQUEST_STYLES.cancelled,
  PAYMENT_REQUEST_EXPIRED: CLOSED_REQUEST_STYLES.expired,
  PAYMENT_REQUEST_ACCOUNT_UNAVAILABLE: CLOSED_REQUEST_STYLES.accountUnavailable,
} satisfies Partial<Record<ErrorCode, { icon: IconComponent; tone: Tone }>>;

function isFinalRefusal(
  code: ErrorCode | undefined
): code is keyof typeof REFUSAL_STYLES {
  return code !== undefined && code in REFUSAL_STYLES;
}

interface RecipientPlaceholderProps {
  header: ReactElement;
  query: UseQueryResult;
  accountId: string | undefined;
}

/** The screen of a recipient who is being looked up, or cannot be paid. */
export function RecipientPlaceholder({
  header,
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
    return (
      <Screen isCentered header={header}>
        <QueryPlaceholder query={query} skeleton={<StatusSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen
      isCentered
      header={header}
      footer={
        code === 'KYC_NOT_APPROVED' ? (
          <Button
            label={t('transfers.verifyIdentity')}
            onPress={() => navigation.replace('KycStatus')}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        )
      }
    >
      <StatusHeader
        {...REFUSAL_STYLES[code]}
        title={t(`transfers.refusalTitles.${code}`)}
        description={describeError(t, query.error)}
      />
      {code === 'ALIAS_NOT_REGISTERED' && (
        <UnregisteredActions onUseBankAccount={openBankAccountForm} />
      )}
    </Screen>
  );
}
