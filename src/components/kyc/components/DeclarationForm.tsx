import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { object, string, type Schema } from 'yup';
import { collectSubmitErrors } from '../../../api/describeError';
import { useServices } from '../../../hooks/useRuntime';
import {
  createRequiredSchema,
  validateValues,
} from '../../../utils/validation';
import {
  AppText,
  Button,
  FormError,
  FormTextField,
  Notice,
  Screen,
} from '../../ui';
import { useSaveDeclaration } from '../hooks/useSaveDeclaration';
import type { Declaration } from '../utils/kycDraft';
import { ChoiceField } from './ChoiceField';
import { NationalityField } from './NationalityField';
import { YesNoField } from './YesNoField';

const OCCUPATIONS: Declaration['occupation'][] = [
  'employee',
  'executive',
  'publicServant',
  'selfEmployed',
  'partTime',
  'homemaker',
  'student',
  'notEmployed',
  'other',
];
const PURPOSES: Declaration['purpose'][] = [
  'livingExpenses',
  'personalTransfers',
  'taxPayments',
  'businessExpenses',
  'other',
];
const DEFAULT_VALUES = { nationality: 'JP', isForeignPep: false };

interface DeclarationFormProps {
  initialDeclaration: Declaration | undefined;
  submitLabel: string;
  onSaved: (declaration: Declaration) => void;
}

function hasResidencePeriod(values: Declaration): boolean {
  return values.nationality !== 'JP' && !values.isPermanentResident;
}

function createDeclarationSchema(t: TFunction, values: Declaration): Schema {
  const selection = createRequiredSchema(t('common.selectionRequired'));
  return object({
    occupation: selection,
    purpose: selection,
    residenceExpiryDate: hasResidencePeriod(values)
      ? createRequiredSchema(t('errors.FIELD_REQUIRED'))
      : string(),
  });
}

export function DeclarationForm({
  initialDeclaration,
  submitLabel,
  onSaved,
}: DeclarationFormProps): ReactElement {
  const { t } = useTranslation();
  const { browser, config } = useServices();
  const saveDeclaration = useSaveDeclaration();

  return (
    <Form<Declaration>
      initialValues={initialDeclaration ?? DEFAULT_VALUES}
      validate={(values) =>
        validateValues(createDeclarationSchema(t, values), values)
      }
      onSubmit={(values) =>
        collectSubmitErrors(
          t,
          ['residenceExpiryDate'],
          saveDeclaration(values).then(onSaved)
        )
      }
    >
      {({ handleSubmit, submitting, values }) => (
        <Screen
          footer={
            <>
              <FormError />
              <Button
                label={submitLabel}
                isLoading={submitting}
                onPress={handleSubmit}
              />
            </>
          }
        >
          <AppText color="secondary">{t('declaration.introduction')}</AppText>
          <ChoiceField
            name="occupation"
            label={t('declaration.occupation')}
            choices={OCCUPATIONS.map((value) => ({
              value,
              label: t(`declaration.occupations.${value}`),
            }))}
          />
          <ChoiceField
            name="purpose"
            label={t('declaration.purpose')}
            choices={PURPOSES.map((value) => ({
              value,
              label: t(`declaration.purposes.${value}`),
            }))}
          />
          <NationalityField />
          {values.nationality !== 'JP' && (
            <YesNoField
              name="isPermanentResident"
              label={t('declaration.isPermanentResident')}
            />
          )}
          {hasResidencePeriod(values) && (
            <FormTextField
              name="residenceExpiryDate"
              label={t('declaration.residenceExpiryDate')}
              hint={t('declaration.residenceExpiryHint')}
              inputMode="numeric"
            />
          )}
          <YesNoField
            name="isForeignPep"
            label={t('declaration.isForeignPep')}
          />
          <Notice
            message={t('declaration.agreement')}
            action={{
              role: 'link',
              label: t('settings.terms'),
              onPress: () => browser.openPage(config.termsUrl),
            }}
          />
        </Screen>
      )}
    </Form>
  );
}
