import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Form, FormSpy } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { object, type Schema } from 'yup';
import { readData } from '../../../api/client';
import { collectSubmitErrors } from '../../../api/describeError';
import { LIMITS } from '../../../api/limits';
import { useRuntime } from '../../../hooks/useRuntime';
import {
  createMaxLengthSchema,
  createRequiredSchema,
  validateValues,
} from '../../../utils/validation';
import { Button, Footnote, FormError, FormTextField, Screen } from '../../ui';
import {
  APPLICANT_FIELDS,
  EMPTY_APPLICANT,
  type Applicant,
} from '../utils/kycDraft';
import { PostalCodeField } from './PostalCodeField';

interface ApplicantStepProps {
  initialApplicant: Applicant;
  isBirthDateEditable: boolean;
  onChange: (applicant: Applicant) => void;
  onComplete: (applicant: Applicant) => void;
}

function createApplicantSchema(t: TFunction): Schema {
  const requiredText = createRequiredSchema(t('errors.FIELD_REQUIRED'));
  const name = createMaxLengthSchema(
    LIMITS.maxNameLength,
    t('errors.TEXT_TOO_LONG')
  ).concat(requiredText);
  const address = createMaxLengthSchema(
    LIMITS.maxAddressLength,
    t('errors.TEXT_TOO_LONG')
  ).concat(requiredText);
  return object({
    fullName: name,
    fullNameKana: name,
    birthDate: requiredText,
    postalCode: requiredText,
    address,
  });
}

export function ApplicantStep({
  initialApplicant,
  isBirthDateEditable,
  onChange,
  onComplete,
}: ApplicantStepProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const [initialValues] = useState(initialApplicant);

  async function normalizeApplicant(body: Applicant): Promise<void> {
    onComplete(
      await readData(api.POST('/auth/applicants/normalize', { body }))
    );
  }

  return (
    <Form<Applicant>
      initialValues={initialValues}
      validate={(values) => validateValues(createApplicantSchema(t), values)}
      onSubmit={(values) =>
        collectSubmitErrors(t, APPLICANT_FIELDS, normalizeApplicant(values))
      }
    >
      {({
        handleSubmit,
        submitting,
        submitFailed,
        submitError,
        hasValidationErrors,
        hasSubmitErrors,
        dirtySinceLastSubmit,
      }) => (
        <Screen
          footer={
            <>
              <FormError />
              {submitFailed &&
                !submitError &&
                (hasValidationErrors ||
                  (hasSubmitErrors && !dirtySinceLastSubmit)) && (
                  <Footnote text={t('kyc.checkFields')} />
                )}
              <Button
                label={t('common.next')}
                isLoading={submitting}
                onPress={handleSubmit}
              />
            </>
          }
        >
          <FormSpy<Applicant>
            subscription={{ values: true }}
            onChange={({ values }) =>
              onChange({ ...EMPTY_APPLICANT, ...values })
            }
          />
          <FormTextField
            name="fullName"
            label={t('kyc.fields.fullName')}
            hint={t('kyc.hints.fullName')}
            autoComplete="name"
          />
          <FormTextField
            name="fullNameKana"
            label={t('kyc.fields.fullNameKana')}
            hint={t('kyc.hints.fullNameKana')}
            autoComplete="off"
          />
          {isBirthDateEditable && (
            <FormTextField
              name="birthDate"
              label={t('kyc.fields.birthDate')}
              hint={t('kyc.hints.birthDate')}
              inputMode="numeric"
            />
          )}
          <PostalCodeField />
          <FormTextField
            multiline
            name="address"
            label={t('kyc.fields.address')}
            hint={t('kyc.hints.address')}
            autoComplete="street-address"
          />
        </Screen>
      )}
    </Form>
  );
}
