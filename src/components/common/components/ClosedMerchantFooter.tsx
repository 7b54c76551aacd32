import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { Button, Notice } from '../../ui';

interface ClosedMerchantFooterProps {
  message: string;
}

/** No way of paying with the app can succeed at a closed merchant, so it offers none. */
export function ClosedMerchantFooter({
  message,
}: ClosedMerchantFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <>
      <Notice
        tone="warning"
        message={message}
        advice={t('payments.payAnotherWay')}
      />
      <Button
        label={t('common.goHome')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    </>
  );
}
