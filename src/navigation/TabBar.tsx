import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  HouseIcon,
  LandmarkIcon,
  ReceiptTextIcon,
  SettingsIcon,
  Touchable,
} from '../components/ui';
import { colors, maxFontScales, sizes, spacing } from '../theme';

const TABS = [
  { name: 'Home', icon: HouseIcon },
  { name: 'Accounts', icon: LandmarkIcon },
  { name: 'History', icon: ReceiptTextIcon },
  { name: 'Settings', icon: SettingsIcon },
] as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon: Icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            <Icon size={sizes.largeIcon} color={colors[color]} />
            <AppText
              variant={isSelected ? 'tagBold' : 'tag'}
              color={color}
              maxFontSizeMultiplier={maxFontScales.fixed}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    flexDirection: 'row',
  },
  tab: { alignItems: 'center', flex: 1, paddingVertical: spacing.sm },
});
