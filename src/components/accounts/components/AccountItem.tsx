import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { colors, radii, sizes, spacing } from '../../../theme';
import type { LinkedAccount } from '../../../types/api';
import { getAccountLabel } from '../../../utils/formatAccounts';
import { describeAccount } from '../../common';
import { EllipsisIcon, GripVerticalIcon, IconButton, ListItem } from '../../ui';

interface AccountItemProps {
  account: LinkedAccount;
  hasDivider: boolean;
  /** `rowCount` is negative for a move up. */
  onMove: (rowCount: number) => void;
  onMenuPress: () => void;
}

/** A row that its handle drags. The menu offers the same moves without a gesture. */
export function AccountItem({
  account,
  hasDivider,
  onMove,
  onMenuPress,
}: AccountItemProps): ReactElement {
  const { t } = useTranslation();
  const heightRef = useRef(sizes.control);
  const [isDragging, setIsDragging] = useState(false);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));
  const dragGesture = usePanGesture({
    runOnJS: true,
    minDistance: 2,
    onActivate: () => setIsDragging(true),
    onUpdate: ({ translationY }) => dragOffset.set(translationY),
    onDeactivate: ({ translationY }) => {
      const rowCount = Math.round(translationY / heightRef.current);
      setIsDragging(false);
      dragOffset.set(0);
      if (rowCount !== 0) {
        onMove(rowCount);
      }
    },
  });

  return (
    <Animated.View
      style={[styles.row, isDragging && styles.draggedRow, dragStyle]}
      onLayout={({ nativeEvent }) => {
        heightRef.current = nativeEvent.layout.height;
      }}
    >
      {hasDivider && <View style={styles.divider} />}
      <GestureDetector gesture={dragGesture}>
        <View aria-hidden collapsable={false} style={styles.handle}>
          <GripVerticalIcon size={sizes.icon} color={colors.muted} />
        </View>
      </GestureDetector>
      <View style={styles.content}>
        <ListItem {...describeAccount(t, account)} />
      </View>
      <IconButton
        icon={EllipsisIcon}
        color="muted"
        label={t('accounts.menu', { name: getAccountLabel(account) })}
        onPress={onMenuPress}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.control, flexDirection: 'row' },
  draggedRow: { backgroundColor: colors.divider, zIndex: 1 },
  divider: {
    backgroundColor: colors.divider,
    height: 1,
    left: spacing.lg,
    position: 'absolute',
    right: spacing.lg,
  },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  content: { flex: 1, marginRight: -spacing.sm },
});
