import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../hooks/useUser';
import type { ScreenProps } from '../../../types/navigation';
import { QueryPlaceholder } from '../../common';
import {
  Card,
  DocumentsIllustration,
  EmptyState,
  Screen,
  StatusSkeleton,
  TitleBar,
} from '../../ui';
import { useProfile } from '../hooks/useProfile';
import { PhoneRow } from './PhoneRow';
import { ProfileDetails } from './ProfileDetails';

export function ProfileScreen({
  navigation,
}: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const userQuery = useUser();
  const user = userQuery.data;
  const profileQuery = useProfile(user?.kycStatus === 'approved');

  function renderContent(): ReactElement {
    if (user && user.kycStatus !== 'approved') {
      return (
        <>
          <Card>
            <PhoneRow user={user} />
          </Card>
          <EmptyState
            illustration={<DocumentsIllustration />}
            title={t(`prerequisites.${user.kycStatus}.title`)}
            description={t('profile.shownAfterApproval')}
            action={{
              label: t(`prerequisites.${user.kycStatus}.action`),
              onPress: () => navigation.navigate('KycStatus'),
            }}
          />
        </>
      );
    }
    return user && profileQuery.data ? (
      <ProfileDetails user={user} profile={profileQuery.data} />
    ) : (
      <QueryPlaceholder
        query={user ? profileQuery : userQuery}
        skeleton={<StatusSkeleton />}
      />
    );
  }

  return (
    <Screen
      header={
        <TitleBar title={t('profile.title')} onBack={navigation.goBack} />
      }
    >
      {renderContent()}
    </Screen>
  );
}
