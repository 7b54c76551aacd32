import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Form, FormSpy } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { mixed, object, type Schema } from 'yup';
import { collectSubmitErrors } from '../../../api/describeError';
import { useServices } from '../../../hooks/useRuntime';
import {
  createRequiredSchema,
  validateValues,
} from '../../../utils/validation';
import {
  AppText,
  Button,
  Footnote,
  FormError,
  FormTextField,
  Screen,
  TextButton,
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

interface DeclarationFormProps {
  initialDeclaration: Declaration | undefined;
  submitLabel: string;
  onChange?: (declaration: Declaration) => void;
  onSaved: (declaration: Declaration) => void;
}

function hasResidencePeriod(values: Declaration): boolean {
  return values.nationality !== 'JP' && values.isPermanentResident === false;
}

function createDeclarationSchema(t: TFunction, values: Declaration): Schema {
  const selection = mixed().required(t('common.selectionRequired'));
  return object({
    occupation: selection,
    purpose: selection,
    isForeignPep: selection,
    isPermanentResident: values.nationality === 'JP' ? mixed() : selection,
    residenceExpiryDate: hasResidencePeriod(values)
      ? createRequiredSchema(t('errors.FIELD_REQUIRED'))
      : mixed(),
  });
}

export function DeclarationForm({
  initialDeclaration,
  submitLabel,
  onChange,
  onSaved,
}: DeclarationFormProps): ReactElement {
  const { t } = useTranslation();
  const { browser, config } = useServices();
  const saveDeclaration = useSaveDeclaration();
  const [initialValues] = useState(initialDeclaration ?? { nationality: 'JP' });

  return (
    <Form<Declaration>
      initialValues={initialValues}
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
              <Footnote text={t('declaration.agreement')} />
            </>
          }
        >
          <FormSpy<Declaration>
            subscription={{ values: true }}
            onChange={(state) => state.values && onChange?.(state.values)}
          />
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
          <TextButton
            role="link"
            label={t('settings.terms')}
            onPress={() => browser.openPage(config.termsUrl)}
          />
        </Screen>
      )}
    </Form>
  );
}
