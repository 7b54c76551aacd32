import type { FormApi } from 'final-form';
import { useState, type ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { readItems } from '../../../api/client';
import { collectSubmitErrors } from '../../../api/describeError';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTaxAccountId } from '../../../hooks/useTaxAccountId';
import type { ElNumber, Schemas } from '../../../types/api';
import type { ScreenProps } from '../../../types/navigation';
import {
  AppText,
  Button,
  FormError,
  FormTextField,
  Screen,
  TitleBar,
} from '../../ui';
import {
  EL_NUMBER_FIELDS,
  splitElNumber,
  validateElNumber,
} from '../utils/elNumberForm';
import { ElNumberIllustration } from './ElNumberIllustration';
import { SlipChoiceSheet } from './SlipChoiceSheet';

/** Spreads a whole number that was pasted into one field over all four. */
function distributeElNumber(form: FormApi<ElNumber>, text: string): void {
  const parts = splitElNumber(text);
  if (parts) {
    EL_NUMBER_FIELDS.forEach((name, index) => form.change(name, parts[index]));
  }
}

export function ElNumberScreen({
  navigation,
  route,
}: ScreenProps<'ElNumber'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const accountId = useTaxAccountId(route.params.accountId);
  const [choices, setChoices] = useState<Schemas['TaxSlipMatch'][]>();

  function openSlip({ qrPayload }: Schemas['TaxSlipMatch']): void {
    setChoices(undefined);
    navigation.navigate('TaxConfirm', { qrPayload, accountId });
  }

  async function lookUpSlips(query: ElNumber): Promise<void> {
    Keyboard.dismiss();
    const slips = await readItems(
      api.GET('/tax-slips/search', { params: { query } })
    );
    if (!navigation.isFocused()) {
      return;
    }
    const [firstSlip] = slips;
    if (firstSlip && slips.length === 1) {
      openSlip(firstSlip);
    } else {
      setChoices(slips);
    }
  }

  return (
    <Form<ElNumber>
      validate={(values) => validateElNumber(t, values)}
      onSubmit={(values) =>
        collectSubmitErrors(t, EL_NUMBER_FIELDS, lookUpSlips(values))
      }
    >
      {({ form, handleSubmit, submitting }) => (
        <Screen
          header={
            <TitleBar
              title={t('tax.elNumber.title')}
              onBack={navigation.goBack}
            />
          }
          footer={
            <>
              <FormError />
              <Button
                label={t('tax.elNumber.lookUp')}
                isLoading={submitting}
                onPress={handleSubmit}
              />
            </>
          }
        >
          <ElNumberIllustration />
          <AppText variant="label" color="secondary" align="center">
            {t('tax.elNumber.instruction')}
          </AppText>
          {EL_NUMBER_FIELDS.map((name) => (
            <FormTextField
              key={name}
              name={name}
              label={t(`tax.elNumber.fields.${name}`)}
              inputMode="numeric"
              autoComplete="off"
              onChangeText={(text) => distributeElNumber(form, text)}
            />
          ))}
          {choices && (
            <SlipChoiceSheet
              slips={choices}
              onSelect={openSlip}
              onClose={() => setChoices(undefined)}
            />
          )}
        </Screen>
      )}
    </Form>
  );
}
