import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScrollIntoView } from '../../hooks/useScrollIntoView';
import { radii, spacing, tones } from '../../theme';
import { AppText } from './AppText';
import { CircleAlertIcon, InfoIcon, TriangleAlertIcon } from './icons';
import { TextButton } from './TextButton';

const ICONS = {
  accent: InfoIcon,
  warning: TriangleAlertIcon,
  danger: CircleAlertIcon,
};

interface NoticeProps {
  message: string;
  /** What the user can do about `message`. */
  advice?: string;
  tone?: keyof typeof ICONS;
  action?: ComponentProps<typeof TextButton>;
  secondAction?: ComponentProps<typeof TextButton>;
}

export function Notice({
  message,
  advice,
  tone = 'accent',
  action,
  secondAction,
}: NoticeProps): ReactElement {
  const Icon = ICONS[tone];
  const isAlert = tone !== 'accent';
  const { viewRef } = useScrollIntoView(
    tone === 'danger' ? message : undefined
  );
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      ref={viewRef}
      style={[styles.notice, { backgroundColor: tones[tone].background }]}
    >
      <View style={styles.icon}>
        <Icon size={18} color={tones[tone].foreground} />
      </View>
      <View style={styles.content}>
        <AppText
          role={isAlert ? 'alert' : undefined}
          variant={advice ? 'labelBold' : 'label'}
          color="secondary"
        >
          {message}
        </AppText>
        {advice ? (
          <AppText variant="label" color="secondary">
            {advice}
          </AppText>
        ) : null}
        {action && (
          <View style={styles.action}>
            <TextButton {...action} />
            {secondAction && <TextButton {...secondAction} />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  icon: { padding: 2 },
  content: { flex: 1 },
  action: {
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -spacing.sm,
  },
});
