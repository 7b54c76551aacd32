import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { colors, radii, sizes, spacing, type CategoryColor } from '../../theme';
import { AppText } from './AppText';
import type { IconComponent } from './icons';
import { Touchable } from './Touchable';

export interface TileAction {
  label: string;
  icon: IconComponent;
  color: CategoryColor;
  isHidden?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

interface ActionTilesProps {
  actions: TileAction[];
}

/** A row of secondary actions, each an icon above its label. With large text it has two columns. */
export function ActionTiles({
  actions,
}: ActionTilesProps): ReactElement | null {
  const isCompact = useIsCompactScreen();
  const isLargeText = useIsLargeText();
  const visibleActions = actions.filter(({ isHidden }) => !isHidden);

  if (visibleActions.length === 0) {
    return null;
  }
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {visibleActions.map(
        ({ label, icon: Icon, color, isDisabled, onPress }) => (
          <Touchable
            key={label}
            disabled={isDisabled}
            style={[styles.tile, isLargeText && styles.wideTile]}
            onPress={() => onPress()}
          >
            <Icon size={sizes.largeIcon} color={colors[color]} />
            <AppText variant="captionBold" align="center">
              {label}
            </AppText>
          </Touchable>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  compactRow: { gap: spacing.sm },
  tile: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    flexBasis: 0,
    flexGrow: 1,
    gap: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: 2,
    paddingTop: spacing.md,
  },
  wideTile: { flexBasis: '40%' },
});
