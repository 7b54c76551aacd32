import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../theme';

/** Width over height of an ID-1 card. */
const CARD_ASPECT_RATIO = 85.6 / 54;

interface ViewfinderProps {
  guide?: 'card' | 'face';
  children: ReactNode;
}

export function Viewfinder({ guide, children }: ViewfinderProps): ReactElement {
  return (
    <View style={styles.viewfinder}>
      <View style={StyleSheet.absoluteFill}>{children}</View>
      {guide && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View
            style={[
              styles.guide,
              guide === 'card' ? styles.cardGuide : styles.faceGuide,
            ]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    backgroundColor: colors.backdrop,
    borderRadius: radii.card,
    flexGrow: 1,
    minHeight: 200,
    overflow: 'hidden',
  },
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  guide: { borderColor: colors.accent, borderWidth: 3 },
  cardGuide: {
    aspectRatio: CARD_ASPECT_RATIO,
    borderRadius: radii.control,
    width: '88%',
  },
  faceGuide: {
    aspectRatio: 0.76,
    borderRadius: radii.pill,
    height: '68%',
    maxWidth: '88%',
  },
});
