import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import type { IconComponent } from './icons';

interface IconTileProps {
  icon: IconComponent;
  size?: number;
}

export function IconTile({
  icon: Icon,
  size = 40,
}: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { height: size, width: size }]}>
      <Icon size={size / 2} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.accentSurface,
    borderRadius: radii.control,
    justifyContent: 'center',
  },
});
