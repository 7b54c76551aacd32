import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../../hooks/useHistory';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRuntime } from '../../../hooks/useRuntime';
import { deleteUser } from '../../../runtime/session';
import type { HistoryFilter } from '../../../types/api';
import type { ScreenProps } from '../../../types/navigation';
import { PinSheet } from '../../common';
import {
  AppText,
  AtSignIcon,
  Button,
  Card,
  IconTile,
  LandmarkIcon,
  ListItem,
  Notice,
  ReceiptTextIcon,
  Screen,
  TitleBar,
} from '../../ui';

const PENDING_FILTER: HistoryFilter = { status: 'pending' };

const CONSEQUENCES = [
  { name: 'accounts', icon: LandmarkIcon },
  { name: 'aliases', icon: AtSignIcon },
  { name: 'records', icon: ReceiptTextIcon },
] as const;

export function DeleteUserScreen({
  navigation,
}: ScreenProps<'DeleteUser'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const hasPendingTransactions = useHistory(PENDING_FILTER).entries.length > 0;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      header={
        <TitleBar title={t('deletion.title')} onBack={navigation.goBack} />
      }
      footer={
        <>
          {hasPendingTransactions && (
            <Notice
              tone="warning"
              message={t('errors.PENDING_TRANSACTIONS_EXIST')}
            />
          )}
          <Button
            variant="destructive"
            label={t('deletion.action')}
            isDisabled={hasPendingTransactions || !isOnline}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <AppText color="secondary">{t('deletion.description')}</AppText>
      <Card>
        {CONSEQUENCES.map(({ name, icon }) => (
          <ListItem
            key={name}
            title={t(`deletion.${name}.title`)}
            subtitle={t(`deletion.${name}.description`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </Card>
      {isConfirming && (
        <PinSheet
          description={t('deletion.pinDescription')}
          onPin={(pin) => deleteUser(runtime, pin)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
