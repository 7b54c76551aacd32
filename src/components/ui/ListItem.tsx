import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { spacing, type ColorName, type TextVariant } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ListItemProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  titleAccessory?: ReactNode;
  subtitle?: string;
  subtitleColor?: ColorName;
  maxSubtitleLineCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListItem({
  title,
  titleVariant,
  titleColor,
  titleAccessory,
  subtitle,
  subtitleColor = 'muted',
  maxSubtitleLineCount,
  leading,
  trailing,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListItemProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant={titleVariant} color={titleColor} numberOfLines={3}>
            {title}
          </AppText>
          {titleAccessory}
        </View>
        {subtitle ? (
          <AppText
            variant="caption"
            color={subtitleColor}
            numberOfLines={maxSubtitleLineCount}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      disabled={isDisabled}
      style={styles.row}
      onPress={() => onPress()}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  titleRow: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
