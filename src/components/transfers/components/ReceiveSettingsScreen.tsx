import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAliases } from '../../../hooks/useAliases';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUser } from '../../../hooks/useUser';
import type { Schemas } from '../../../types/api';
import type { ScreenProps } from '../../../types/navigation';
import { QueryPlaceholder, usePrerequisites } from '../../common';
import {
  Button,
  Card,
  EmptyState,
  ListSkeleton,
  MailIllustration,
  Notice,
  Screen,
  TitleBar,
} from '../../ui';
import { ALIAS_ICONS, AliasItem } from './AliasItem';
import { AliasSheet } from './AliasSheet';

export function ReceiveSettingsScreen({
  navigation,
}: ScreenProps<'ReceiveSettings'>): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const isOnline = useIsOnline();
  const user = useUser().data;
  const aliasesQuery = useAliases();
  const { runIfAbleToPay, prerequisiteSheet } = usePrerequisites();
  const [openAliasId, setOpenAliasId] = useState<string>();
  const aliases = aliasesQuery.data;
  const hasIntroduction = !isCompact || aliases?.length === 0;
  const activeAliases = aliases?.filter(({ isRemoving }) => !isRemoving);
  const openAlias = activeAliases?.find(({ id }) => id === openAliasId);
  const canAddPhone =
    user?.phoneVerified && !activeAliases?.some(({ kind }) => kind === 'phone');
  const addableKinds: Schemas['AliasKind'][] = canAddPhone
    ? ['phone', 'email']
    : ['email'];

  return (
    <Screen
      isCentered={hasIntroduction}
      header={
        <TitleBar title={t('aliases.title')} onBack={navigation.goBack} />
      }
      footer={
        aliases &&
        addableKinds.map((kind, index) => (
          <Button
            key={kind}
            variant={index === 0 ? 'primary' : 'secondary'}
            icon={ALIAS_ICONS[kind]}
            label={t(`aliases.add.${kind}`)}
            isDisabled={!isOnline}
            onPress={() =>
              runIfAbleToPay(() => navigation.navigate('AddAlias', { kind }))
            }
          />
        ))
      }
    >
      {!aliases && (
        <QueryPlaceholder
          query={aliasesQuery}
          skeleton={<ListSkeleton rowCount={2} />}
        />
      )}
      {aliases && (
        <View>
          {hasIntroduction && (
            <EmptyState
              illustration={<MailIllustration />}
              title={t('aliases.heading')}
              description={t('aliases.description')}
            />
          )}
          {aliases.length > 0 && (
            <Card>
              {aliases.map((alias) => (
                <AliasItem
                  key={alias.id}
                  alias={alias}
                  onPress={() => setOpenAliasId(alias.id)}
                />
              ))}
            </Card>
          )}
        </View>
      )}
      {aliases?.some(({ isRemoving }) => isRemoving) && (
        <Notice tone="warning" message={t('aliases.removingMessage')} />
      )}
      {openAlias && (
        <AliasSheet
          alias={openAlias}
          onClose={() => setOpenAliasId(undefined)}
        />
      )}
      {prerequisiteSheet}
    </Screen>
  );
}
