import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, getTint, type ColorName } from '../../theme';
import type { IconComponent } from './icons';

const RADIUS_RATIO = 0.3;

export interface IconTileProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export function IconTile({
  icon: Icon,
  color = 'accent',
  size = 40,
}: IconTileProps): ReactElement {
  return (
    <View
      style={[
        styles.tile,
        {
          backgroundColor: getTint(color),
          borderRadius: size * RADIUS_RATIO,
          height: size,
          width: size,
        },
      ]}
    >
      <Icon size={size / 2} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
  },
});
