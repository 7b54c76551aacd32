import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LimitType } from '../../../utils/dailyLimits';
import { CredentialPad, useCredentialPrompt } from '../../common';
import { AppText, Button, ErrorNotice, Sheet } from '../../ui';
import { useUpdateLimit } from '../hooks/useUpdateLimit';
import { formatLimit } from '../utils/limitDisplay';

interface LimitChangeSheetProps {
  limitType: LimitType;
  /** The new limit, or null for none. */
  limitYen: number | null;
  isRaise: boolean;
  onSaved: () => void;
  onClose: () => void;
}

/** Says when the change takes effect and saves it. A raise also takes the PIN. */
export function LimitChangeSheet({
  limitType,
  limitYen,
  isRaise,
  onSaved,
  onClose,
}: LimitChangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateLimit(limitType);
  const prompt = useCredentialPrompt({
    onPin: (pin) =>
      update.mutateAsync({ limitYen, pin }, { onSuccess: () => onSaved() }),
  });
  const [isEnteringPin, setIsEnteringPin] = useState(false);
  const direction = isRaise ? 'raise' : 'lower';
  const limit = formatLimit(t, limitYen);

  function handleConfirm(): void {
    if (isRaise) {
      setIsEnteringPin(true);
    } else {
      update.mutate({ limitYen }, { onSuccess: () => onSaved() });
    }
  }

  return (
    <Sheet
      title={
        isEnteringPin
          ? t('pin.enterTitle')
          : t(`dailyLimits.${direction}Title`, { limit })
      }
      isBusy={update.isPending}
      onClose={onClose}
    >
      {isEnteringPin ? (
        <CredentialPad
          description={t('dailyLimits.pinDescription', { limit })}
          prompt={prompt}
        />
      ) : (
        <>
          <AppText variant="label" color="secondary" align="center">
            {t(`dailyLimits.${direction}Message`)}
          </AppText>
          <ErrorNotice error={update.error} />
          <Button
            label={t(`dailyLimits.${direction}Action`)}
            isLoading={update.isPending}
            onPress={handleConfirm}
          />
        </>
      )}
    </Sheet>
  );
}
