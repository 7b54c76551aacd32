import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { sizes, spacing } from '../../../theme';
import { isTaxSlipCode } from '../../../utils/taxSlips';
import { TaxSlipCard } from '../../common';
import {
  ActionTiles,
  Button,
  ImageIcon,
  KeyboardIcon,
  Notice,
  ScanLineIcon,
  Section,
} from '../../ui';

interface AddSlipCardProps {
  accountId: string | undefined;
}

export function AddSlipCard({ accountId }: AddSlipCardProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  const isCompact = useIsCompactScreen();
  const [errorMessage, setErrorMessage] = useState<string>();
  const { isPickingPhoto, pickPhoto } = usePhotoPicker({
    accountId,
    canOpenCode: isTaxSlipCode,
    onOpenCode: (qrPayload) => navigate('TaxConfirm', { qrPayload, accountId }),
    onErrorChange: setErrorMessage,
  });

  const sources = [
    {
      label: t('tax.add.camera'),
      icon: ScanLineIcon,
      onPress: () => navigate('AddTaxSlips', { accountId }),
    },
    {
      label: t('scan.photo.pick'),
      icon: ImageIcon,
      isDisabled: isPickingPhoto,
      onPress: pickPhoto,
    },
    {
      label: t('tax.add.elNumber'),
      icon: KeyboardIcon,
      onPress: () => navigate('ElNumber', { accountId }),
    },
  ];

  return (
    <>
      {/* On a short screen, the card would leave room for one slip. */}
      {isCompact ? (
        <Section isMinor title={t('tax.add.title')}>
          <ActionTiles
            actions={sources.map((source) => ({ ...source, color: 'accent' }))}
          />
        </Section>
      ) : (
        <TaxSlipCard
          title={t('tax.add.title')}
          description={t('tax.add.description')}
        >
          <View style={styles.sources}>
            {sources.map((source) => (
              <Button
                key={source.label}
                {...source}
                variant="onSheet"
                style={styles.source}
              />
            ))}
          </View>
        </TaxSlipCard>
      )}
      {errorMessage !== undefined && (
        <Notice tone="danger" message={errorMessage} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  source: { flexGrow: 1, gap: spacing.xs, minHeight: sizes.touchTarget },
});
