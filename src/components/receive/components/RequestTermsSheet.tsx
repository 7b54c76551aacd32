import type { ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { collectSubmitErrors } from '../../../api/describeError';
import type { PaymentRequest } from '../../../types/api';
import { validateValues } from '../../../utils/validation';
import {
  createMessageSchema,
  createTransferAmountSchema,
  MessageField,
  parseYen,
} from '../../common';
import { Button, FormError, FormTextField, Sheet } from '../../ui';

interface RequestTerms {
  amountYen?: number;
  message?: string;
}

interface TermValues {
  amount?: string;
  message?: string;
}

interface RequestTermsSheetProps {
  request: PaymentRequest;
  onSubmit: (terms: RequestTerms) => Promise<void>;
  onClose: () => void;
}

export function RequestTermsSheet({
  request,
  onSubmit,
  onClose,
}: RequestTermsSheetProps): ReactElement {
  const { t } = useTranslation();
  const schema = object({
    amount: createTransferAmountSchema(t),
    message: createMessageSchema(t),
  });

  async function submitValues({ amount, message }: TermValues): Promise<void> {
    await onSubmit({ amountYen: parseYen(amount), message });
    onClose();
  }

  return (
    <Form<TermValues>
      initialValues={{
        amount: request.amountYen?.toString(),
        message: request.message,
      }}
      validate={(values) => validateValues(schema, values)}
      onSubmit={(values) =>
        collectSubmitErrors(t, ['message'], submitValues(values))
      }
    >
      {({ handleSubmit, submitting }) => (
        <Sheet
          title={t('receive.termsTitle')}
          footer={
            <Button
              label={t('receive.showCode')}
              isLoading={submitting}
              onPress={handleSubmit}
            />
          }
          onClose={onClose}
        >
          <FormTextField
            name="amount"
            label={t('receive.optionalAmount')}
            hint={t('receive.amountHint')}
            inputMode="numeric"
          />
          <MessageField />
          <FormError />
        </Sheet>
      )}
    </Form>
  );
}
