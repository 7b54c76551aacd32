import type { ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { readData } from '../../../api/client';
import { collectSubmitErrors } from '../../../api/describeError';
import { LIMITS } from '../../../api/limits';
import { cacheTransaction } from '../../../api/transactionCache';
import { useRuntime } from '../../../hooks/useRuntime';
import {
  createMaxLengthSchema,
  validateValues,
} from '../../../utils/validation';
import { Button, FormError, FormTextField, Sheet } from '../../ui';

interface MemoValues {
  memo?: string;
}

interface MemoSheetProps {
  transactionId: string;
  initialMemo: string | undefined;
  /** `unsavedMemo` is the text that was typed, unless it was saved. */
  onClose: (unsavedMemo?: string) => void;
}

export function MemoSheet({
  transactionId: id,
  initialMemo,
  onClose,
}: MemoSheetProps): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const schema = object({
    memo: createMaxLengthSchema(
      LIMITS.maxMemoLength,
      t('errors.TEXT_TOO_LONG')
    ),
  });

  async function saveMemo({ memo = '' }: MemoValues): Promise<void> {
    const transaction = await readData(
      api.PUT('/transactions/{id}/memo', {
        params: { path: { id } },
        body: { memo },
      })
    );
    cacheTransaction(queryClient, transaction);
    onClose();
  }

  return (
    <Form<MemoValues>
      keepDirtyOnReinitialize
      initialValues={{ memo: initialMemo }}
      validate={(values) => validateValues(schema, values)}
      onSubmit={(values) => collectSubmitErrors(t, ['memo'], saveMemo(values))}
    >
      {({ handleSubmit, submitting, values }) => (
        <Sheet title={t('history.memo')} onClose={() => onClose(values.memo)}>
          <FormTextField
            autoFocus
            multiline

            submitBehavior="blurAndSubmit"
            enterKeyHint="done"
            name="memo"
            label={t('history.memoLabel')}
            hint={t('history.memoHint')}
            maxCharacterCount={LIMITS.maxMemoLength}
            onSubmitEditing={() => handleSubmit()}
          />
          <FormError />
          <Button
            label={t('common.save')}
            isLoading={submitting}
            onPress={handleSubmit}
          />
        </Sheet>
      )}
    </Form>
  );
}
