import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { readData } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme';
import type { ScreenProps } from '../../../types/navigation';
import { formatRelativeTime } from '../../../utils/formatDates';
import { QueryPlaceholder, TransactionItem } from '../../common';
import {
  AppText,
  Button,
  Card,
  DetailList,
  ErrorNotice,
  FileCheckIcon,
  Footnote,
  MailIcon,
  Screen,
  Section,
  ShareIcon,
  StatusHeader,
  StatusSkeleton,
  TextButton,
  TitleBar,
} from '../../ui';
import { formatClaimSummary, listClaimDetails } from '../utils/claimSummary';
import { ClaimStatusBadge } from './ClaimStatusBadge';

export function ClaimScreen({
  navigation,
  route,
}: ScreenProps<'Claim'>): ReactElement {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const { claimId: id } = route.params;
  const query = useQuery({
    queryKey: queryKeys.claim(id),
    queryFn: () =>
      readData(api.GET('/claims/{id}', { params: { path: { id } } })),
  });
  const sharing = useMutation({
    mutationFn: (text: string) => services.share.shareText(text),
  });
  const claim = query.data;
  const header = (
    <TitleBar title={t('claims.detailTitle')} onBack={navigation.goBack} />
  );

  if (!claim) {
    return (
      <Screen header={header}>
        <QueryPlaceholder query={query} skeleton={<StatusSkeleton />} />
      </Screen>
    );
  }

  const { status, answers, transaction } = claim;
  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice error={sharing.error} />
          <Button
            icon={ShareIcon}
            label={t('claims.share')}
            isLoading={sharing.isPending}
            onPress={() => sharing.mutate(formatClaimSummary(t, claim))}
          />
          <Footnote text={t('submission.compensation')} />
        </>
      }
    >
      <StatusHeader
        icon={status === 'open' ? FileCheckIcon : MailIcon}
        tone="accent"
        title={t(`claims.headings.${status}`)}
        description={status === 'open' ? t('claims.awaitingAnswer') : undefined}
      />
      {answers.length > 0 && (
        <Section isMinor title={t('claims.answers')}>
          <Card>
            {answers.map(({ text, createdAt }) => (
              <View key={createdAt} style={styles.message}>
                <AppText selectable>{text}</AppText>
                <AppText variant="caption" color="muted">
                  {formatRelativeTime(t, createdAt)}
                </AppText>
              </View>
            ))}
          </Card>
        </Section>
      )}
      <DetailList
        details={[
          {
            label: t('transactions.status'),
            value: <ClaimStatusBadge status={status} />,
          },
          ...listClaimDetails(t, claim),
        ]}
      />
      {claim.comment !== '' && (
        <Section isMinor title={t('claims.yourComment')}>
          <Card>
            <AppText variant="label" style={styles.message}>
              {claim.comment}
            </AppText>
          </Card>
        </Section>
      )}
      <Section isMinor title={t('claims.transaction')}>
        <Card>
          <TransactionItem entry={transaction} />
        </Card>
      </Section>
      {status === 'closed' && (
        <TextButton
          label={t('claims.reportAgain')}
          onPress={() =>
            navigation.replace('ClaimForm', { transactionId: transaction.id })
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.xs, paddingVertical: spacing.md },
});
