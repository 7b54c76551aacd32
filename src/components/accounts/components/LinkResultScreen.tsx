import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../hooks/useAccounts';
import type { Tone } from '../../../theme';
import type { Schemas } from '../../../types/api';
import type { ScreenProps } from '../../../types/navigation';
import {
  describeAccount,
  PhoneAliasOffer,
  QueryPlaceholder,
} from '../../common';
import {
  Button,
  Card,
  ClockIcon,
  ErrorNotice,
  type IconComponent,
  LandmarkIcon,
  ListItem,
  Screen,
  StatusHeader,
  StatusSkeleton,
  TitleBar,
  XIcon,
} from '../../ui';
import {
  useAccountLink,
  useCancelLink,
  useOpenBankPage,
} from '../hooks/useAccountLink';

const STATUS_ICONS: Record<
  Schemas['AccountLink']['status'],
  { icon: IconComponent; tone: Tone }
> = {
  pending: { icon: LandmarkIcon, tone: 'accent' },
  linked: { icon: LandmarkIcon, tone: 'success' },
  refused: { icon: XIcon, tone: 'danger' },
  holderMismatch: { icon: XIcon, tone: 'danger' },
  kanaUnconfirmed: { icon: ClockIcon, tone: 'warning' },
  expired: { icon: ClockIcon, tone: 'warning' },
};

export function LinkResultScreen({
  navigation,
  route,
}: ScreenProps<'LinkResult'>): ReactElement {
  const { t } = useTranslation();
  const linkQuery = useAccountLink(route.params.linkId);
  const bankPage = useOpenBankPage();
  const cancellation = useCancelLink();
  const link = linkQuery.data;
  const account = useAccounts().data?.find(({ id }) => id === link?.accountId);

  function renderAction(): ReactElement | undefined {
    switch (link?.status) {
      case undefined:
        return undefined;
      case 'pending':
        return (
          <>
            <Button
              label={t('accounts.reopenBankPage')}
              onPress={() => bankPage.mutate(link)}
            />
            <Button
              variant="secondary"
              label={t('accounts.cancelLink')}
              isLoading={cancellation.isPending}
              onPress={() =>
                cancellation.mutate(link.accountId, {
                  onSuccess: navigation.goBack,
                })
              }
            />
          </>
        );
      case 'linked':
      case 'kanaUnconfirmed':
        return (
          <>
            <PhoneAliasOffer />
            <Button label={t('common.done')} onPress={navigation.popToTop} />
          </>
        );
      case 'holderMismatch':
        return (
          <>
            <Button
              variant="secondary"
              label={t('common.retry')}
              onPress={navigation.goBack}
            />
            <Button
              label={t('profile.checkDetails')}
              onPress={() => navigation.navigate('Profile')}
            />
          </>
        );
      default:
        return <Button label={t('common.retry')} onPress={navigation.goBack} />;
    }
  }

  return (
    <Screen
      isCentered
      header={
        <TitleBar
          title={t('accounts.linkTitle')}
          onClose={navigation.popToTop}
        />
      }
      footer={renderAction()}
    >
      {link ? (
        <StatusHeader
          {...STATUS_ICONS[link.status]}
          isPulsing={link.status === 'pending'}
          title={t(`accounts.linkResults.${link.status}.title`)}
          description={t(`accounts.linkResults.${link.status}.description`)}
        />
      ) : (
        <QueryPlaceholder query={linkQuery} skeleton={<StatusSkeleton />} />
      )}
      {account && (
        <Card>
          <ListItem {...describeAccount(t, account)} />
        </Card>
      )}
      <ErrorNotice error={cancellation.error ?? bankPage.error} />
    </Screen>
  );
}
