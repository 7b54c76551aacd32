import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme';
import { Button, EmptyState, ErrorNotice, Logo, Screen } from '../../ui';

interface UpdateScreenProps {
  updateUrl: string;
}

/** Replaces every screen once the server has refused this version of the app. */
export function UpdateScreen({ updateUrl }: UpdateScreenProps): ReactElement {
  const { t } = useTranslation();
  const { browser } = useServices();
  const updatePage = useMutation({
    mutationFn: () => browser.openExternalApp(updateUrl),
  });
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={updatePage.error} />
          <Button
            label={t('update.action')}
            onPress={() => updatePage.mutate()}
          />
        </>
      }
    >
      <EmptyState
        illustration={
          <View style={styles.logo}>
            <Logo size={96} />
          </View>
        }
        title={t('update.title')}
        description={t('update.description')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { marginBottom: spacing.lg },
});
