import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useScreenExit } from '../../../hooks/useScreenExit';
import type { ScreenProps } from '../../../types/navigation';
import { TitleBar } from '../../ui';
import { DeclarationForm } from './DeclarationForm';

export function DeclarationScreen({
  navigation,
  route,
}: ScreenProps<'Declaration'>): ReactElement {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  return (
    <>
      <TitleBar title={t('kyc.steps.declaration')} onBack={navigation.goBack} />
      <DeclarationForm
        initialDeclaration={route.params.declaration}
        submitLabel={t('common.save')}
        onSaved={closeScreen}
      />
    </>
  );
}
