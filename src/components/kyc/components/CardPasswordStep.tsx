import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { object, string, type Schema } from 'yup';
import { readData } from '../../../api/client';
import { collectSubmitErrors } from '../../../api/describeError';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useRuntime } from '../../../hooks/useRuntime';
import {
  createRequiredSchema,
  validateValues,
} from '../../../utils/validation';
import {
  Button,
  CardPasswordIllustration,
  EyeIcon,
  EyeOffIcon,
  Footnote,
  FormError,
  FormTextField,
  IconButton,
  Notice,
  Screen,
} from '../../ui';
import { parseCardPassword } from '../utils/cardPassword';

interface CardValues {
  fullNameKana: string;
  password: string;
}

interface CardPasswordStepProps {
  /** Undefined if the purpose takes no kana. */
  initialKana: string | undefined;
  onKanaChange: (fullNameKana: string) => void;
  onComplete: (password: string) => void;
}

function createCardSchema(t: TFunction, isKanaRequired: boolean): Schema {
  return object({
    fullNameKana: isKanaRequired
      ? createRequiredSchema(t('errors.FIELD_REQUIRED'))
      : string(),
    password: string().test(
      'format',
      t('card.invalidPassword'),
      (password = '') => parseCardPassword(password) !== undefined
    ),
  });
}

export function CardPasswordStep({
  initialKana,
  onKanaChange,
  onComplete,
}: CardPasswordStepProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const isCompact = useIsCompactScreen();
  const [initialValues] = useState({ fullNameKana: initialKana });
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const isKanaRequired = initialKana !== undefined;

  async function submitValues({
    fullNameKana,
    password,
  }: CardValues): Promise<void> {
    if (isKanaRequired) {
      const normalized = await readData(
        api.POST('/kyc/kana-names/normalize', { body: { fullNameKana } })
      );
      onKanaChange(normalized.fullNameKana);
    }
    onComplete(parseCardPassword(password) ?? '');
  }

  return (
    <Form<CardValues>
      initialValues={initialValues}
      validate={(values) =>
        validateValues(createCardSchema(t, isKanaRequired), values)
      }
      onSubmit={(values) =>
        collectSubmitErrors(t, ['fullNameKana'], submitValues(values))
      }
    >
      {({ handleSubmit, submitting }) => (
        <Screen
          footer={
            <>
              <FormError />
              <Button
                label={t('card.read')}
                isLoading={submitting}
                onPress={handleSubmit}
              />
              <Footnote text={t('card.passwordPrivacy')} />
            </>
          }
        >
          {!isCompact && <CardPasswordIllustration />}
          {isKanaRequired && (
            <FormTextField
              name="fullNameKana"
              label={t('kyc.fields.fullNameKana')}
              hint={t('kyc.hints.fullNameKana')}
              autoComplete="off"
              onChangeText={onKanaChange}
            />
          )}
          <FormTextField
            name="password"
            label={t('card.password')}
            hint={t('card.passwordHint')}
            secureTextEntry={!isPasswordVisible}
            keyboardType="ascii-capable"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            importantForAutofill="no"
            trailing={
              <IconButton
                icon={isPasswordVisible ? EyeOffIcon : EyeIcon}
                color="muted"
                label={
                  isPasswordVisible
                    ? t('card.hidePassword')
                    : t('card.showPassword')
                }
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              />
            }
          />
          <Notice message={t('card.lockWarning')} />
        </Screen>
      )}
    </Form>
  );
}
