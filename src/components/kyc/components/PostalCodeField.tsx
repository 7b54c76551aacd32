import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { readData } from '../../../api/client';
import { useRuntime } from '../../../hooks/useRuntime';
import { countDigits } from '../../../utils/text';
import { FormTextField } from '../../ui';
import type { Applicant } from '../utils/kycDraft';

const POSTAL_CODE_LENGTH = 7;

/** Fills in the form's address, unless the user has typed one. */
export function PostalCodeField(): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const form = useForm<Applicant>();
  const filledAddressRef = useRef('');
  const lookup = useMutation({
    mutationFn: (postalCode: string) =>
      readData(
        api.GET('/auth/postal-codes/resolve', {
          params: { query: { postalCode } },
        })
      ),
  });

  function fillAddress({ address }: { address: string }): void {
    const currentAddress = form.getState().values.address;
    if (!currentAddress || currentAddress === filledAddressRef.current) {
      filledAddressRef.current = address;
      form.change('address', address);
    }
  }

  function handleChangeText(text: string): void {
    if (countDigits(text) === POSTAL_CODE_LENGTH) {
      lookup.mutate(text, { onSuccess: fillAddress });
    }
  }

  return (
    <FormTextField
      name="postalCode"
      label={t('kyc.fields.postalCode')}
      hint={
        lookup.isError ? t('kyc.addressNotFound') : t('kyc.hints.postalCode')
      }
      inputMode="numeric"
      autoComplete="postal-code"
      onChangeText={handleChangeText}
    />
  );
}
