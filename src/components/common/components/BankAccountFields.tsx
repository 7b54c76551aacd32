import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { readItems } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';
import { FormTextField, SegmentedField, type ListItemProps } from '../../ui';
import {
  getAccountType,
  JAPAN_POST_BANK_CODE,
  listAccountTypes,
  usesPassbook,
  type BankAccountValues,
} from '../utils/bankAccountForm';
import { BankAvatar } from './BankAvatar';
import { DirectoryField } from './DirectoryField';
import { PassbookGuide } from './PassbookGuide';

const JAPAN_POST_FORMATS = ['passbook', 'branch'] as const;

function describeBank(bank: Schemas['Bank']): ListItemProps {
  return {
    title: bank.bankName,
    subtitle: bank.bankCode,
    leading: <BankAvatar bank={bank} />,
  };
}

function describeBranch(branch: Schemas['Branch']): ListItemProps {
  return { title: branch.branchName, subtitle: branch.branchCode };
}

/** The fields of a form whose values extend `BankAccountValues`. */
export function BankAccountFields(): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const form = useForm<BankAccountValues>();
  const { values } = useFormState<BankAccountValues>({
    subscription: { values: true },
  });
  const bankCode = values.bank?.bankCode;
  const isPassbook = usesPassbook(values);
  const accountTypes = listAccountTypes(values);
  const accountTypeField = accountTypes.length > 1 && (
    <SegmentedField
      label={t('bank.accountType')}
      options={accountTypes.map((value) => ({
        value,
        label: t(`bank.accountTypes.${value}`),
      }))}
      value={getAccountType(values)}
      onChange={(value) => form.change('accountType', value)}
    />
  );

  return (
    <>
      <DirectoryField
        name="bank"
        label={t('bank.bank')}
        describeItem={describeBank}
        createQuery={(query) => ({
          queryKey: queryKeys.banks(query),
          queryFn: () =>
            readItems(api.GET('/banks', { params: { query: { query } } })),
        })}
        onSelect={() => form.change('branch', undefined)}
      />
      {bankCode === JAPAN_POST_BANK_CODE && (
        <SegmentedField
          label={t('bank.japanPostFormat')}
          options={JAPAN_POST_FORMATS.map((value) => ({
            value,
            label: t(`bank.japanPostFormats.${value}`),
          }))}
          value={values.japanPostFormat}
          onChange={(value) => form.change('japanPostFormat', value)}
        />
      )}
      {bankCode !== undefined && !isPassbook && (
        <DirectoryField
          key={bankCode}
          name="branch"
          label={t('bank.branch')}
          describeItem={describeBranch}
          createQuery={(query) => ({
            queryKey: queryKeys.branches(bankCode, query),
            queryFn: () =>
              readItems(
                api.GET('/banks/{bankCode}/branches', {
                  params: { path: { bankCode }, query: { query } },
                })
              ),
          })}
        />
      )}
      {isPassbook ? (
        <>
          <PassbookGuide />
          <FormTextField
            name="passbookCode"
            label={t('bank.passbookCode')}
            hint={t('bank.passbookCodeHint')}
            inputMode="numeric"
          />
          <FormTextField
            name="passbookNumber"
            label={t('bank.passbookNumber')}
            hint={t('bank.passbookNumberHint')}
            inputMode="numeric"
          />
          {accountTypeField}
        </>
      ) : (
        <>
          {accountTypeField}
          <FormTextField
            name="accountNumber"
            label={t('bank.accountNumber')}
            hint={t('bank.accountNumberHint')}
            inputMode="numeric"
          />
        </>
      )}
    </>
  );
}
