import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../hooks/useUser';
import type { ScreenProps } from '../../../types/navigation';
import { ExitButton, QueryPlaceholder } from '../../common';
import { Button, Notice, Screen, StatusSkeleton, TitleBar } from '../../ui';
import { useKycCase } from '../hooks/useKycCase';
import { CardShortcutButton } from './CardShortcutButton';
import { KycChecklist } from './KycChecklist';
import { KycRequirements } from './KycRequirements';
import { KycStatusHeader } from './KycStatusHeader';

export function KycStatusScreen({
  navigation,
}: ScreenProps<'KycStatus'>): ReactElement {
  const { t } = useTranslation();
  const isSubmitted = useUser().data?.kycStatus !== 'none';
  const caseQuery = useKycCase(isSubmitted);
  const kycCase = caseQuery.data;
  const status = isSubmitted ? kycCase?.status : 'none';
  const needsSubmission = status === 'none' || status === 'rejected';

  function openForm(): void {
    navigation.navigate('KycForm', {
      purpose: 'signUp',
      applicant: kycCase?.applicant,
      declaration: kycCase?.declaration,
    });
  }

  function renderAction(): ReactElement {
    if (needsSubmission) {
      return (
        <Button
          label={status === 'none' ? t('kyc.start') : t('kyc.resubmit')}
          onPress={openForm}
        />
      );
    }
    if (status === 'approved') {
      return (
        <Button
          label={t('accounts.link')}
          onPress={() => navigation.replace('LinkAccount')}
        />
      );
    }
    return (
      <>
        {kycCase?.method === 'photos' && (
          <CardShortcutButton onPress={openForm} />
        )}
        <ExitButton variant="secondary" label={t('common.goHome')} tab="Home" />
      </>
    );
  }

  return (
    <Screen
      isCentered
      header={<TitleBar title={t('kyc.title')} onClose={navigation.goBack} />}
      footer={renderAction()}
    >
      {status ? (
        <KycStatusHeader status={status} rejectReason={kycCase?.rejectReason} />
      ) : (
        <QueryPlaceholder query={caseQuery} skeleton={<StatusSkeleton />} />
      )}
      {needsSubmission ? (
        <KycRequirements />
      ) : (
        kycCase && <KycChecklist kycCase={kycCase} />
      )}
      {status === 'pending' && (
        <Notice message={t('kyc.lockedUntilApproval')} />
      )}
    </Screen>
  );
}
