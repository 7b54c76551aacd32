import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { spacing } from '../../../theme';
import type { Schemas, User } from '../../../types/api';
import { formatCalendarDate } from '../../../utils/formatDates';
import { AppText, Avatar, Badge, Card, NameText, Notice } from '../../ui';
import { PhoneRow } from './PhoneRow';
import { ProfileRow } from './ProfileRow';

interface ProfileDetailsProps {
  user: User;
  profile: Schemas['Profile'];
}

export function ProfileDetails({
  user,
  profile,
}: ProfileDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  const { declaration, openCase, ...applicant } = profile;
  const declarationText = declaration
    ? `${t(`declaration.occupations.${declaration.occupation}`)} · ${t(`declaration.purposes.${declaration.purpose}`)}`
    : t('profile.notRegistered');

  return (
    <>
      <View style={styles.header}>
        <Avatar name={applicant.fullName} size={72} />
        <NameText name={applicant.fullName} variants={['title', 'heading']} />
        <Badge tone="success" label={t('profile.verified')} />
      </View>
      {openCase?.status === 'pending' && (
        <Notice tone="warning" message={t('profile.underReview')} />
      )}
      {openCase?.status === 'rejected' && (
        <Notice
          tone="danger"
          message={t('profile.rejected', { reason: openCase.rejectReason })}
        />
      )}
      <Card>
        <ProfileRow
          label={t('profile.nameAndAddress')}
          value={`${applicant.fullNameKana}\n${applicant.address}`}
          onChange={() =>
            navigate('KycForm', {
              purpose: 'profileChange',
              applicant: openCase?.applicant ?? applicant,
            })
          }
        />
        <PhoneRow user={user} />
        <ProfileRow
          label={t('kyc.steps.declaration')}
          value={declarationText}
          onChange={() =>
            navigate('Declaration', { declaration: declaration ?? undefined })
          }
        />
        <ProfileRow
          label={t('kyc.fields.birthDate')}
          value={formatCalendarDate(t, applicant.birthDate)}
        />
      </Card>
      <AppText variant="caption" color="muted">
        {t('profile.changeNote')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm },
});
