import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii, sizes } from '../../theme';
import type { IconComponent } from './icons';
import { ListItem, type ListItemProps } from './ListItem';

const THUMB_TRAVEL = 20;

interface SwitchItemProps extends Pick<
  ListItemProps,
  'title' | 'subtitle' | 'isDisabled'
> {
  icon: IconComponent;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives it a large touch target and one label. */
export function SwitchItem({
  icon: Icon,
  isOn,
  onChange,
  ...listItemProps
}: SwitchItemProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  return (
    <ListItem
      {...listItemProps}
      role="switch"
      aria-checked={isOn}
      leading={<Icon size={sizes.icon} color={colors.accent} />}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.border,
    borderRadius: radii.pill,
    padding: 2,
    width: 48,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    backgroundColor: colors.text,
    borderRadius: radii.pill,
    height: 24,
    width: 24,
  },
});
