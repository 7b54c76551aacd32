import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useRuntime';
import type { PaymentRequest } from '../../../types/api';
import { APP_LINK_PREFIX } from '../../../utils/appLinks';
import { formatYen } from '../../../utils/formatNumbers';
import { Button, ErrorNotice, ShareIcon } from '../../ui';

interface SendLinkButtonProps {
  request: PaymentRequest;
}

function formatLinkMessage(
  t: TFunction,
  { amountYen, message, url }: PaymentRequest
): string {
  const introduction =
    amountYen === null
      ? t('receive.linkMessage')
      : t('receive.linkMessageWithAmount', { amount: formatYen(amountYen) });
  return [message, introduction, url].filter(Boolean).join('\n');
}

export function SendLinkButton({
  request,
}: SendLinkButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { share } = useServices();
  const sharing = useMutation({
    mutationFn: () => share.shareText(formatLinkMessage(t, request)),
  });

  // A server without a public address issues app links, which chat apps do not open.
  if (request.url.startsWith(APP_LINK_PREFIX)) {
    return null;
  }
  return (
    <>
      <ErrorNotice error={sharing.error} />
      <Button
        icon={ShareIcon}
        label={t('receive.sendLink')}
        onPress={sharing.mutate}
      />
    </>
  );
}
