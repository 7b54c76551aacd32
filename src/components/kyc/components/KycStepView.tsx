import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KycSubmission } from '../hooks/useKycSubmission';
import type { KycDraft, KycStep } from '../utils/kycDraft';
import { ApplicantStep } from './ApplicantStep';
import { CardPasswordStep } from './CardPasswordStep';
import { CardReadingStep } from './CardReadingStep';
import { DeclarationForm } from './DeclarationForm';
import { MethodStep } from './MethodStep';
import { PhotoStep } from './PhotoStep';
import { ReviewStep } from './ReviewStep';

interface KycStepViewProps {
  step: KycStep;
  draft: KycDraft;
  submission: KycSubmission;
  /** Keeps typed text for a later return to the step. */
  onChange: (changes: Partial<KycDraft>) => void;
  onComplete: (changes: Partial<KycDraft>) => void;
  onBack: () => void;
  onChangeMethod: () => void;
  onClose: () => void;
}

export function KycStepView({
  step,
  draft,
  submission,
  onChange,
  onComplete,
  onBack,
  onChangeMethod,
  onClose,
}: KycStepViewProps): ReactElement {
  const { t } = useTranslation();
  const { purpose, applicant, documentType, photos } = draft;
  const takesKana = purpose === 'signUp' || purpose === 'profileChange';

  switch (step) {
    case 'method':
      return (
        <MethodStep
          initialSelection={draft}
          onComplete={(selection) =>
            onComplete({
              ...selection,
              photos: selection.documentType === documentType ? photos : {},
            })
          }
        />
      );
    case 'declaration':
      return (
        <DeclarationForm
          initialDeclaration={draft.declaration}
          submitLabel={t('common.next')}
          onChange={(declaration) => onChange({ declaration })}
          onSaved={(declaration) => onComplete({ declaration })}
        />
      );
    case 'cardPassword':
      return (
        <CardPasswordStep
          initialKana={takesKana ? applicant.fullNameKana : undefined}
          onKanaChange={(fullNameKana) =>
            onChange({ applicant: { ...applicant, fullNameKana } })
          }
          onComplete={(cardPassword) => onComplete({ cardPassword })}
        />
      );
    case 'cardReading':
      return (
        <CardReadingStep
          draft={draft}
          submission={submission}
          onBack={onBack}
          onChangeMethod={onChangeMethod}
        />
      );
    case 'applicant':
      return (
        <ApplicantStep
          initialApplicant={applicant}
          isBirthDateEditable={purpose !== 'profileChange'}
          onChange={(values) => onChange({ applicant: values })}
          onComplete={(values) => onComplete({ applicant: values })}
        />
      );
    case 'review':
      return (
        <ReviewStep
          draft={draft}
          isSubmitting={submission.isPending}
          error={submission.error}
          onSubmit={() => submission.mutate(undefined)}
          onClose={onClose}
        />
      );
    default:
      return (
        <PhotoStep
          kind={step}
          documentType={documentType}
          initialPhoto={photos[step]}
          onComplete={(photo) =>
            onComplete({ photos: { ...photos, [step]: photo } })
          }
        />
      );
  }
}
