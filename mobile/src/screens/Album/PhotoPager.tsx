import type { Photo } from '@sidelight/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { spacing, springs } from '../../config/theme.ts';
import { ZoomablePhoto } from './ZoomablePhoto.tsx';
import type { Size } from './zoomGeometry.ts';

const ACTIVATION_DISTANCE = 10;
/** A swipe changes the photo if it would cover this part of a page after `PROJECTION_TIME_S` at its final velocity. */
const PAGE_CHANGE_RATIO = 0.3;
const PROJECTION_TIME_S = 0.15;
/** The part of a drag that the first or last photo follows, towards the side that has no photo. */
const EDGE_DRAG_RATIO = 0.25;

const ACCESSIBILITY_ACTIONS = [
  { name: 'next', label: 'Next photo' },
  { name: 'previous', label: 'Previous photo' },
];

export interface PhotoSequence {
  photo: Photo;
  previousPhoto: Photo | undefined;
  nextPhoto: Photo | undefined;
  onSelect: (photoId: string) => void;
}

interface PhotoPagerProps {
  sequence: PhotoSequence;
  viewport: Size;
  onPress: () => void;
}

/** Fills its parent. It mounts three photos and uses no list index, so a large or changing album does not affect it. */
export function PhotoPager({ sequence, viewport, onPress }: PhotoPagerProps): ReactElement {
  const { photo, previousPhoto, nextPhoto, onSelect } = sequence;
  const pageWidth = viewport.width + spacing.lg;
  // The current photo's position on an unbounded row of pages. A swipe moves the row, and no page moves within it.
  const [pagePosition, setPagePosition] = useState(0);
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  if (zoomedPhotoId !== null && zoomedPhotoId !== photo.id) setZoomedPhotoId(null);

  const scrollPosition = useSharedValue(0);

  function finishSwipe(projectedDistance: number): void {
    const step = projectedDistance < 0 ? 1 : -1;
    const targetPhoto = step === 1 ? nextPhoto : previousPhoto;
    if (!targetPhoto || Math.abs(projectedDistance) < pageWidth * PAGE_CHANGE_RATIO) {
      scrollPosition.set(withSpring(pagePosition, springs.sheet));
      return;
    }
    scrollPosition.set(withSpring(pagePosition + step, springs.sheet));
    setPagePosition(pagePosition + step);
    onSelect(targetPhoto.id);
  }

  const [hasPrevious, hasNext] = [previousPhoto !== undefined, nextPhoto !== undefined];
  const swipe = Gesture.Pan()
    .enabled(zoomedPhotoId === null)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .onChange(({ changeX, translationX }) => {
      const hasTarget = translationX < 0 ? hasNext : hasPrevious;
      scrollPosition.set(scrollPosition.get() - (changeX / pageWidth) * (hasTarget ? 1 : EDGE_DRAG_RATIO));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      scheduleOnRN(finishSwipe, isCompleted ? translationX + velocityX * PROJECTION_TIME_S : 0);
    });

  return (
    <GestureDetector gesture={swipe}>
      <View
        accessible
        role="img"
        aria-label={`Large photo by ${photo.author.displayName}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          finishSwipe(nativeEvent.actionName === 'next' ? -pageWidth : pageWidth)
        }
        style={styles.pager}
      >
        {[previousPhoto, photo, nextPhoto].map(
          (pagePhoto, index) =>
            pagePhoto && (
              <Page
                key={pagePhoto.id}
                position={pagePosition + index - 1}
                scrollPosition={scrollPosition}
                width={pageWidth}
              >
                <ZoomablePhoto
                  photo={pagePhoto}
                  viewport={viewport}
                  isZoomed={zoomedPhotoId === pagePhoto.id}
                  onZoomChange={(isZoomed) => setZoomedPhotoId(isZoomed ? pagePhoto.id : null)}
                  onPress={onPress}
                />
              </Page>
            ),
        )}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  position: number;
  /** In pages, like `position`. */
  scrollPosition: SharedValue<number>;
  width: number;
  children: ReactElement;
}

function Page({ position, scrollPosition, width, children }: PageProps): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position - scrollPosition.get()) * width }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
