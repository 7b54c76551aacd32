import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackGuard } from '../../../hooks/useBackGuard';
import { useScreenExit } from '../../../hooks/useScreenExit';
import type { ScreenProps } from '../../../types/navigation';
import { DiscardGuard, PinCheck } from '../../common';
import { TitleBar } from '../../ui';
import { useKycSubmission } from '../hooks/useKycSubmission';
import { EMPTY_APPLICANT, listSteps, type KycDraft } from '../utils/kycDraft';
import { KycStepView } from './KycStepView';
import { StepIndicator } from './StepIndicator';

export function KycFormScreen({
  navigation,
  route,
}: ScreenProps<'KycForm'>): ReactElement {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { purpose, applicant = EMPTY_APPLICANT, declaration } = route.params;
  const [initialDraft] = useState<KycDraft>({
    purpose,
    applicant,
    declaration,
    method: 'card',
    cardPassword: '',
    documentType: 'driversLicense',
    photos: {},
  });
  const [draft, setDraft] = useState(initialDraft);
  const [stepIndex, setStepIndex] = useState(0);
  const [isAbandoned, setIsAbandoned] = useState(false);
  const submission = useKycSubmission(draft);
  const steps = listSteps(draft);
  const step = steps[stepIndex] ?? 'review';
  const isClosing = submission.isSuccess || isAbandoned;
  const hasInput =
    draft.applicant !== applicant || draft.photos !== initialDraft.photos;

  // Back goes one step back.
  useBackGuard(!isClosing && stepIndex > 0, () => {
    if (!submission.isPending) {
      returnToStep(stepIndex - 1);
    }
  });

  useEffect(() => {
    if (isClosing) {
      closeScreen();
    }
  }, [isClosing, closeScreen]);

  function returnToStep(index: number): void {
    submission.reset();
    updateDraft({ cardPassword: '' });
    setStepIndex(index);
  }

  function updateDraft(changes: Partial<KycDraft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
  }

  function completeStep(changes: Partial<KycDraft>): void {
    updateDraft(changes);
    // A step's request can finish after the user has gone back.
    setStepIndex((index) => (index === stepIndex ? index + 1 : index));
  }

  if (purpose === 'profileChange' && !draft.pin) {
    return (
      <PinCheck
        header={
          <TitleBar
            title={t('profile.nameAndAddress')}
            onBack={navigation.goBack}
          />
        }
        onVerified={(pin) => updateDraft({ pin })}
      />
    );
  }
  return (
    <>
      <TitleBar title={t(`kyc.steps.${step}`)} onBack={navigation.goBack} />
      <StepIndicator stepIndex={stepIndex} stepCount={steps.length} />
      <KycStepView
        key={step}
        step={step}
        draft={draft}
        submission={submission}
        onChange={updateDraft}
        onComplete={completeStep}
        onBack={() => returnToStep(stepIndex - 1)}
        onChangeMethod={() =>
          steps[0] === 'method' ? returnToStep(0) : setIsAbandoned(true)
        }
        onClose={() => setIsAbandoned(true)}
      />
      <DiscardGuard
        isActive={!isClosing && stepIndex === 0 && hasInput}
        title={t('kyc.discardTitle')}
        message={t('kyc.discardMessage')}
        confirmLabel={t('kyc.discardAction')}
      />
    </>
  );
}
