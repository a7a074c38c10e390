import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { clamp, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 12;
// A swipe is judged by where it would end after this long at its release velocity.
const SWIPE_PROJECTION_SECONDS = 0.2;

/** Returns the gallery's gesture and the shared values that it drives. */
export default function useGalleryGestures({
  photos,
  index,
  width,
  height,
  onIndexChange,
}) {
  const stripOffset = useSharedValue(-index * width);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const lastIndex = photos.length - 1;
  const aspectRatio = photos[index].width / photos[index].height;
  const photoWidth = Math.min(width, height * aspectRatio);
  const photoHeight = photoWidth / aspectRatio;

  useEffect(() => {
    stripOffset.set(withTiming(-index * width));
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
  }, [index, width, stripOffset, scale, offsetX, offsetY]);

  /** Limits an offset so that the photo's edges stay outside the stage. */
  function clampOffset(x, y, atScale) {
    "worklet";
    const maxX = Math.max(0, (photoWidth * atScale - width) / 2);
    const maxY = Math.max(0, (photoHeight * atScale - height) / 2);
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Returns the offset that keeps the stage's point `x`, `y` in place at `nextScale`. */
  function getZoomOffset(x, y, nextScale) {
    "worklet";
    const ratio = nextScale / scale.get();
    const focalX = x - width / 2;
    const focalY = y - height / 2;
    return clampOffset(
      focalX - (focalX - offsetX.get()) * ratio,
      focalY - (focalY - offsetY.get()) * ratio,
      nextScale,
    );
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const { x, y } = getZoomOffset(focalX, focalY, nextScale);
    scale.set(nextScale);
    offsetX.set(x);
    offsetY.set(y);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd((tap) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const { x, y } = getZoomOffset(tap.x, tap.y, nextScale);
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming(x));
      offsetY.set(withTiming(y));
    });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (scale.get() > 1) {
        const { x, y } = clampOffset(
          offsetX.get() + changeX,
          offsetY.get() + changeY,
          scale.get(),
        );
        offsetX.set(x);
        offsetY.set(y);
      } else if (numberOfPointers === 1) {
        stripOffset.set(
          clamp(stripOffset.get() + changeX, -lastIndex * width, 0),
        );
      }
    })
    .onEnd(({ velocityX }) => {
      const endOffset =
        stripOffset.get() + velocityX * SWIPE_PROJECTION_SECONDS;
      const step = clamp(Math.round(-endOffset / width) - index, -1, 1);
      const nextIndex =
        scale.get() > 1 ? index : clamp(index + step, 0, lastIndex);
      stripOffset.set(withTiming(-nextIndex * width));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    stripOffset,
    zoom: { scale, offsetX, offsetY },
  };
}
