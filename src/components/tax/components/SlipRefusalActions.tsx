import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReplaceFlow } from '../../../hooks/useReplaceFlow';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useSavedTaxSlips } from '../../../hooks/useSavedTaxSlips';
import type { ErrorCode } from '../../../types/api';
import { Button, KeyboardIcon, ScanLineIcon, Trash2Icon } from '../../ui';
import { DeleteSlipSheet } from './DeleteSlipSheet';

interface SlipRefusalActionsProps {
  code: ErrorCode;
  qrPayload: string;
  accountId: string | undefined;
}

export function SlipRefusalActions({
  code,
  qrPayload,
  accountId,
}: SlipRefusalActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const replaceFlow = useReplaceFlow();
  const savedSlip = useSavedTaxSlips().data?.items.find(
    (slip) => slip.qrPayload === qrPayload
  );
  const [isDeleting, setIsDeleting] = useState(false);
  const isDamaged = code === 'TAX_SLIP_DAMAGED';

  return (
    <>
      {code === 'TAX_SLIP_REFUSED' && savedSlip && (
        <Button
          variant="secondary"
          icon={Trash2Icon}
          label={t('tax.saved.remove')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      <Button
        variant={isDamaged ? 'secondary' : 'primary'}
        icon={ScanLineIcon}
        label={t('tax.scanAnother')}
        onPress={() =>
          navigation.popTo('Scan', { accountId, target: 'taxSlip' })
        }
      />
      {isDamaged && (
        <Button
          icon={KeyboardIcon}
          label={t('tax.elNumber.enter')}
          onPress={() => navigation.replace('ElNumber', { accountId })}
        />
      )}
      {isDeleting && savedSlip && (
        <DeleteSlipSheet
          slip={savedSlip}
          onDelete={() => replaceFlow('TaxSlips', { accountId })}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
