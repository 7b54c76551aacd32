import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api/describeError';
import type { RefusalError } from '../../../api/errors';
import {
  ClockIcon,
  FileCheckIcon,
  FileXIcon,
  Notice,
  StatusHeader,
} from '../../ui';

interface SlipRefusalProps {
  refusal: RefusalError;
}

export function SlipRefusal({ refusal }: SlipRefusalProps): ReactElement {
  const { t } = useTranslation();
  const message = describeError(t, refusal);
  switch (refusal.body.code) {
    case 'TAX_SLIP_ALREADY_PAID':
      return (
        <StatusHeader
          icon={FileCheckIcon}
          tone="accent"
          title={message}
          description={t('tax.alreadyPaidDescription')}
        />
      );
    case 'TAX_SLIP_IN_PROGRESS':
      return (
        <StatusHeader
          icon={ClockIcon}
          tone="warning"
          title={message}
          description={t('tax.inProgressDescription')}
        />
      );
    case 'TAX_TYPE_UNSUPPORTED':
      return (
        <>
          <StatusHeader
            icon={FileXIcon}
            tone="warning"
            title={message}
            description={t('tax.supportedTypes')}
          />
          <Notice message={t('tax.otherPlaces')} />
        </>
      );
    case 'TAX_SLIP_DAMAGED':
      return (
        <StatusHeader
          icon={FileXIcon}
          tone="danger"
          title={message}
          description={t('tax.damagedDescription')}
        />
      );
    default:
      return (
        <StatusHeader
          icon={FileXIcon}
          tone="danger"
          title={t('errors.TAX_SLIP_REFUSED')}
          description={message}
        />
      );
  }
}
