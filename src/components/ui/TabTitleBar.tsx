import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { maxFontScales, sizes, spacing, type TextVariant } from '../../theme';
import { AppText } from './AppText';

interface TabTitleBarProps {
  title: string;
  titleVariant?: TextVariant;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TabTitleBar({
  title,
  titleVariant = 'title',
  leading,
  trailing,
}: TabTitleBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {leading}
      <AppText
        role="heading"
        variant={titleVariant}
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.screen,
  },
  title: { flexGrow: 1, flexShrink: 0 },
  trailing: { alignItems: 'center', flexDirection: 'row', flexShrink: 1 },
});
