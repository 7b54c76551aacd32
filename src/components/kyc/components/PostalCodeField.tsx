import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { readData } from '../../../api/client';
import { useRuntime } from '../../../hooks/useRuntime';
import { countDigits } from '../../../utils/text';
import { ChoiceSheet, FormTextField } from '../../ui';
import type { Applicant } from '../utils/kycDraft';

const POSTAL_CODE_LENGTH = 7;

interface AreaChange {
  previousAreas: string[];
  areas: string[];
}

/** Returns the longest of `areas` that `address` starts with. */
function findArea(address: string, areas: string[]): string | undefined {
  return areas
    .filter((area) => address.startsWith(area))
    .sort()
    .at(-1);
}

/** Fills in the area of the form's address. A corrected code replaces the area, and keeps what follows it. */
export function PostalCodeField(): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const form = useForm<Applicant>();
  const previousCodeRef = useRef(form.getState().values.postalCode);
  const [addressChoices, setAddressChoices] = useState<string[]>();
  const lookup = useMutation({ mutationFn: lookUpChange });

  async function listAreas(postalCode: string): Promise<string[]> {
    const { address, areas } = await readData(
      api.GET('/auth/postal-codes/resolve', {
        params: { query: { postalCode } },
      })
    );
    return areas ?? [address];
  }

  async function lookUpChange(postalCode: string): Promise<AreaChange> {
    const previousCode = previousCodeRef.current;
    const [areas, previousAreas] = await Promise.all([
      listAreas(postalCode),
      previousCode ? listAreas(previousCode).catch(() => []) : [],
    ]);
    previousCodeRef.current = postalCode;
    return { previousAreas, areas };
  }

  function fillAddress({ previousAreas, areas }: AreaChange): void {
    const { address = '' } = form.getState().values;
    const previousArea = findArea(address, previousAreas);
    const isTypedByUser = address !== '' && !previousArea;
    if (
      isTypedByUser &&
      (previousAreas.length === 0 || findArea(address, areas))
    ) {
      return;
    }
    const street = previousArea ? address.slice(previousArea.length) : '';
    const addresses = areas.map((area) => area + street);
    if (addresses.length === 1 && !isTypedByUser) {
      form.change('address', addresses[0]);
    } else {
      setAddressChoices(addresses);
    }
  }

  function handleChangeText(text: string): void {
    if (countDigits(text) === POSTAL_CODE_LENGTH) {
      lookup.mutate(text, { onSuccess: fillAddress });
    }
  }

  return (
    <>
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
      {addressChoices && (
        <ChoiceSheet
          title={t('kyc.chooseArea')}
          choices={addressChoices.map((value) => ({ value, label: value }))}
          onSelect={(address) => form.change('address', address)}
          onClose={() => setAddressChoices(undefined)}
        />
      )}
    </>
  );
}
