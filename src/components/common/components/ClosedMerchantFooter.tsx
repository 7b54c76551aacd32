import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui';
import { ExitButton } from './ExitButton';

interface ClosedMerchantFooterProps {
  message: string;
}

/** No way of paying with the app can succeed at a closed merchant, so it offers none. */
export function ClosedMerchantFooter({
  message,
}: ClosedMerchantFooterProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Notice
        tone="warning"
        message={message}
        advice={t('payments.payAnotherWay')}
      />
      <ExitButton label={t('common.goHome')} tab="Home" />
    </>
  );
}
