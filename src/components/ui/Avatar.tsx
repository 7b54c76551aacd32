import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { categoryColors, colors, radii, type CategoryColor } from '../../theme';
import { getInitial } from '../../utils/text';
import { AppText } from './AppText';

const FONT_SIZE_RATIO = 0.42;

interface AvatarProps {
  name: string;
  size?: number;
  /** Makes it a filled square, for a bank. A person is a circle, coloured by `name`. */
  fillColor?: string;
}

function getNameColor(name: string): CategoryColor {
  const hash = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0
  );
  return categoryColors[hash % categoryColors.length] ?? 'accent';
}

export function Avatar({
  name,
  size = 40,
  fillColor,
}: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        !fillColor && styles.person,
        {
          backgroundColor: fillColor ?? colors[getNameColor(name)],
          height: size,
          width: size,
        },
      ]}
    >
      <AppText
        variant="bodyBold"
        color={fillColor ? 'text' : 'onFill'}
        allowFontScaling={false}
        style={{ fontSize: size * FONT_SIZE_RATIO, lineHeight: size }}
      >
        {getInitial(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    borderRadius: radii.control,
    justifyContent: 'center',
  },
  person: { borderRadius: radii.pill },
});
