import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { colors, maxFontScales, sizes } from '../../../theme';
import type { Schemas } from '../../../types/api';
import { CATEGORY_STYLES } from '../../common';
import { AppText, Badge, IconTile, ListItem, MapPinIcon } from '../../ui';

interface MerchantItemProps {
  merchant: Schemas['ListedMerchant'];
  onOpenAddress: (address: string) => void;
}

export function MerchantItem({
  merchant: { storeName, category, address, isNew },
  onOpenAddress,
}: MerchantItemProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const categoryName = t(`merchants.categories.${category}`);
  const mapHint = (
    <View style={styles.mapHint}>
      <MapPinIcon size={sizes.icon} color={colors.accent} />
      <AppText
        variant="caption"
        color="accent"
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {t('merchants.map')}
      </AppText>
    </View>
  );

  return (
    <ListItem
      title={storeName}
      titleVariant={isCompact ? 'label' : 'body'}
      titleAccessory={
        isNew && <Badge label={t('merchants.new')} tone="accent" />
      }
      subtitle={address ? `${categoryName}\n${address}` : categoryName}
      leading={
        <IconTile {...CATEGORY_STYLES[category]} size={isCompact ? 32 : 40} />
      }
      trailing={address ? mapHint : undefined}
      onPress={address ? () => onOpenAddress(address) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  mapHint: { alignItems: 'center' },
});
