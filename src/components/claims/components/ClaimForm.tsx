import { useState, type ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { collectSubmitErrors } from '../../../api/describeError';
import { LIMITS } from '../../../api/limits';
import type { Schemas, Transaction } from '../../../types/api';
import {
  createMaxLengthSchema,
  validateValues,
} from '../../../utils/validation';
import { DiscardGuard, TransactionItem } from '../../common';
import {
  Button,
  Card,
  Footnote,
  FormError,
  FormTextField,
  RadioItem,
  Screen,
  Section,
} from '../../ui';
import { useCreateClaim } from '../hooks/useCreateClaim';
import { FreezeOfferSheet } from './FreezeOfferSheet';

type ClaimInput = Schemas['ClaimInput'];

const REASONS: Record<Transaction['type'], ClaimInput['reason'][]> = {
  payment: ['notMine', 'wrongAmount', 'paidTwice', 'wrongRecipient'],
  transfer: ['notMine', 'wrongAmount', 'paidTwice', 'wrongRecipient'],
  taxPayment: ['notMine', 'wrongAmount', 'paidTwice'],
  incomingTransfer: ['wrongAmount', 'wrongRecipient'],
};

interface ClaimFormProps {
  transaction: Transaction;
  onCreated: (claimId: string) => void;
}

export function ClaimForm({
  transaction,
  onCreated,
}: ClaimFormProps): ReactElement {
  const { t } = useTranslation();
  const createClaim = useCreateClaim();
  const [isOfferingFreeze, setIsOfferingFreeze] = useState(false);
  const schema = object({
    comment: createMaxLengthSchema(
      LIMITS.maxClaimCommentLength,
      t('errors.TEXT_TOO_LONG')
    ),
  });

  async function submitClaim(input: ClaimInput): Promise<void> {
    onCreated((await createClaim(input)).id);
  }

  return (
    <Form<ClaimInput>
      initialValues={{ transactionId: transaction.id }}
      validate={(values) => validateValues(schema, values)}
      onSubmit={(values) =>
        collectSubmitErrors(t, ['comment'], submitClaim(values))
      }
    >
      {({ form, handleSubmit, submitting, values }) => (
        <Screen
          footer={
            <>
              <FormError />
              {!values.reason && <Footnote text={t('claims.chooseReason')} />}
              <Button
                label={t('claims.submit')}
                isDisabled={!values.reason}
                isLoading={submitting}
                onPress={handleSubmit}
              />
            </>
          }
        >
          <Card>
            <TransactionItem entry={transaction} />
          </Card>
          <Section isMinor title={t('claims.question')}>
            <View role="radiogroup" aria-label={t('claims.question')}>
              <Card>
                {REASONS[transaction.type].map((reason) => (
                  <RadioItem
                    key={reason}
                    title={t(`claims.reasons.${reason}`)}
                    isSelected={reason === values.reason}
                    onPress={() => {
                      form.change('reason', reason);
                      setIsOfferingFreeze(reason === 'notMine');
                    }}
                  />
                ))}
              </Card>
            </View>
          </Section>
          <FormTextField
            multiline
            name="comment"
            label={t('claims.comment')}
            hint={t('claims.commentHint')}
            maxCharacterCount={LIMITS.maxClaimCommentLength}

            style={styles.comment}
          />
          {isOfferingFreeze && (
            <FreezeOfferSheet
              claimInput={values}
              onClose={() => setIsOfferingFreeze(false)}
            />
          )}
          <DiscardGuard
            isActive={Boolean(values.comment) && !submitting}
            title={t('claims.discardTitle')}
            message={t('claims.discardMessage')}
            confirmLabel={t('claims.discardAction')}
          />
        </Screen>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({
  comment: { minHeight: 96, verticalAlign: 'top' },
});
