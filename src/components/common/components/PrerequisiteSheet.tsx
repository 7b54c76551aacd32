import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { User } from '../../../types/api';
import {
  AppText,
  Button,
  IdCardIcon,
  LandmarkIcon,
  Sheet,
  StatusIcon,
} from '../../ui';

export type MissingPrerequisite =
  Exclude<User['kycStatus'], 'approved'> | 'noAccount' | 'noActiveAccount';

interface PrerequisiteSheetProps {
  problem: MissingPrerequisite;
  onClose: () => void;
}

export function PrerequisiteSheet({
  problem,
  onClose,
}: PrerequisiteSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isAboutAccounts =
    problem === 'noAccount' || problem === 'noActiveAccount';

  function handlePress(): void {
    onClose();
    if (problem === 'noAccount') {
      navigation.navigate('LinkAccount');
    } else if (problem === 'noActiveAccount') {
      navigation.popTo('Tabs', { screen: 'Accounts' });
    } else {
      navigation.navigate('KycStatus');
    }
  }

  return (
    <Sheet title={t(`prerequisites.${problem}.title`)} onClose={onClose}>
      <StatusIcon
        icon={isAboutAccounts ? LandmarkIcon : IdCardIcon}
        tone="accent"
      />
      <AppText color="secondary" align="center">
        {t(`prerequisites.${problem}.description`)}
      </AppText>
      <Button
        label={t(`prerequisites.${problem}.action`)}
        onPress={handlePress}
      />
    </Sheet>
  );
}
