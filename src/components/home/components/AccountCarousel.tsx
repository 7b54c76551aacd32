import { useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { useMountEffect } from '../../../hooks/useMountEffect';
import { spacing } from '../../../theme';
import type { LinkedAccount } from '../../../types/api';
import { AccountCard } from './AccountCard';
import { PageIndicator } from './PageIndicator';

export const ACCOUNT_CARD_HEIGHT = 164;

const NEXT_CARD_VISIBLE_WIDTH = 28;

interface AccountCarouselProps {
  accounts: LinkedAccount[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Leaves vertical drags to the screen's scroll view. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]);
}

export function AccountCarousel({
  accounts,
  index,
  onIndexChange,
}: AccountCarouselProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const carouselRef = useRef<CarouselRef>(null);
  const hasSeveral = accounts.length > 1;
  const cardWidth =
    width -
    spacing.screen -
    (hasSeveral ? spacing.md + NEXT_CARD_VISIBLE_WIDTH : spacing.screen);
  const height = ACCOUNT_CARD_HEIGHT * Math.min(Math.max(fontScale, 1), 1.4);
  useMountEffect(() => onIndexChange(0));

  function handleProgressChange(progress: number): void {
    onIndexChange(
      Math.min(Math.max(Math.round(progress), 0), accounts.length - 1)
    );
  }

  return (
    <View style={styles.container}>
      <Carousel
        ref={carouselRef}
        data={accounts}
        loop={false}
        snapMode="nearest"
        snapMomentum={0.2}
        scrollEnabled={hasSeveral}
        itemSize={cardWidth + spacing.md}
        style={{ width, height }}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index: itemIndex, relativeProgress }) => (
          <View
            aria-hidden={itemIndex !== index}
            // A flattened view would re-parent the card each time `aria-hidden` changes.
            collapsable={false}
            style={[styles.slide, { width: cardWidth }]}
          >
            <AccountCard
              account={item}
              width={cardWidth}
              offset={relativeProgress}
            />
          </View>
        )}
        onConfigurePanGesture={configurePanGesture}
        onProgressChange={handleProgressChange}
      />
      {hasSeveral && (
        <PageIndicator
          index={index}
          pageCount={accounts.length}
          onPress={() =>
            carouselRef.current?.scrollTo({
              index: (index + 1) % accounts.length,
            })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -spacing.screen },
  slide: { flex: 1, marginLeft: spacing.screen },
});
