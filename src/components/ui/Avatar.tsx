import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { getInitial } from '../../utils/text';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  /** Makes it a filled square, for a bank. A person is a circle. */
  fillColor?: string;
}

export function Avatar({ name, fillColor }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        fillColor ? { backgroundColor: fillColor } : styles.person,
      ]}
    >
      <AppText
        variant="bodyBold"
        color={fillColor ? 'text' : 'accent'}
        allowFontScaling={false}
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
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
  person: { backgroundColor: colors.accentSurface, borderRadius: radii.pill },
});
