import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../types/navigation';
import { Confirmation, Sheet, TitleBar } from '../../ui';
import { useKycSubmission } from '../hooks/useKycSubmission';
import { EMPTY_APPLICANT, listSteps, type KycDraft } from '../utils/kycDraft';
import { ApplicantStep } from './ApplicantStep';
import { DocumentStep } from './DocumentStep';
import { PhotoStep } from './PhotoStep';
import { ReviewStep } from './ReviewStep';
import { StepIndicator } from './StepIndicator';

export function KycFormScreen({
  navigation,
  route,
}: ScreenProps<'KycForm'>): ReactElement {
  const { t } = useTranslation();
  const { purpose, applicant: initialApplicant = EMPTY_APPLICANT } =
    route.params;
  const [draft, setDraft] = useState<KycDraft>({
    applicant: initialApplicant,
    documentType: 'driversLicense',
    photos: {},
  });
  const [stepIndex, setStepIndex] = useState(0);
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();
  const submission = useKycSubmission(purpose);
  const steps = listSteps(draft.documentType);
  const step = steps[stepIndex] ?? 'review';

  // Back, by button, gesture or key, goes one step back, and asks before it discards the form.
  usePreventRemove(!submission.isSuccess, ({ data }) => {
    if (stepIndex === 0) {
      setLeaveAction(data.action);
    } else if (!submission.isPending) {
      setStepIndex(stepIndex - 1);
    }
  });

  useEffect(() => {
    if (submission.isSuccess) {
      navigation.goBack();
    }
  }, [submission.isSuccess, navigation]);

  function completeStep(changes: Partial<KycDraft>): void {
    setDraft({ ...draft, ...changes });
    setStepIndex(stepIndex + 1);
  }

  function renderStep(): ReactElement {
    switch (step) {
      case 'applicant':
        return (
          <ApplicantStep
            initialApplicant={draft.applicant}
            onComplete={(applicant) => completeStep({ applicant })}
          />
        );
      case 'document':
        return (
          <DocumentStep
            initialDocumentType={draft.documentType}
            onComplete={(documentType) =>
              completeStep(
                documentType === draft.documentType
                  ? {}
                  : { documentType, photos: {} }
              )
            }
          />
        );
      case 'review':
        return (
          <ReviewStep
            draft={draft}
            isSubmitting={submission.isPending}
            error={submission.error}
            onSubmit={() => submission.mutate(draft)}
          />
        );
      default:
        return (
          <PhotoStep
            key={step}
            kind={step}
            documentType={draft.documentType}
            initialPhoto={draft.photos[step]}
            onComplete={(photo) =>
              completeStep({ photos: { ...draft.photos, [step]: photo } })
            }
          />
        );
    }
  }

  return (
    <>
      <TitleBar title={t(`kyc.steps.${step}`)} onBack={navigation.goBack} />
      <StepIndicator stepIndex={stepIndex} stepCount={steps.length} />
      {renderStep()}
      {leaveAction && (
        <Sheet
          title={t('kyc.discardTitle')}
          onClose={() => setLeaveAction(undefined)}
        >
          <Confirmation
            message={t('kyc.discardMessage')}
            confirmLabel={t('kyc.discardAction')}
            onConfirm={() => navigation.dispatch(leaveAction)}
            onCancel={() => setLeaveAction(undefined)}
          />
        </Sheet>
      )}
    </>
  );
}
