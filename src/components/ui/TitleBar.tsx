import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { maxFontScales, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ChevronLeftIcon, XIcon } from './icons';

interface TitleBarProps {
  title: string;
  trailing?: ReactNode;
  onBack?: () => void;
  onClose?: () => void;
}

export function TitleBar({
  title,
  trailing,
  onBack,
  onClose,
}: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon={ChevronLeftIcon}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton
            icon={XIcon}
            label={t('common.close')}
            onPress={onClose}
          />
        )}
      </View>
      <AppText
        role="heading"
        variant="heading"
        align="center"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 52,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  side: { width: sizes.touchTarget },
  title: { flex: 1, minWidth: 0 },
});
