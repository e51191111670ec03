import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, PanResponder, Platform } from 'react-native';

/** How far a thumb moves before it counts as a swipe, and before that swipe answers. */
const [SWIPE_STARTS, SWIPE_ANSWERS] = [12, 96];

const useNativeDriver = Platform.OS !== 'web';

async function glide(value: Animated.Value, toValue: number, duration: number): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) value.setValue(toValue);
  else
    Animated.timing(value, { toValue, duration, easing: Easing.out(Easing.cubic), useNativeDriver }).start();
}

/** How a flashcard comes in, turns over and follows a thumb. A swipe to the right means "known". */
export function useCardMotion(flipped: boolean, onSwipe: ((known: boolean) => void) | undefined) {
  const [{ entry, turn, drag }] = useState(() => ({
    entry: new Animated.Value(0),
    turn: new Animated.Value(0),
    drag: new Animated.Value(0),
  }));
  const [swiped, setSwiped] = useState<{ known: boolean }>();
  const swipeable = !!onSwipe;

  useEffect(() => void glide(entry, 1, 200), [entry]);
  useEffect(() => void glide(turn, flipped ? 1 : 0, 340), [turn, flipped]);
  const answer = useEffectEvent((known: boolean) => onSwipe?.(known));
  useEffect(() => swiped && answer(swiped.known), [swiped]);

  // A responder holds its gesture's state, so it must not be made anew while a thumb is down.
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          swipeable && Math.abs(dx) > Math.max(SWIPE_STARTS, Math.abs(dy)),
        onPanResponderMove: (_, { dx }) => drag.setValue(dx),
        onPanResponderRelease: (_, { dx }) =>
          Math.abs(dx) < SWIPE_ANSWERS ? void glide(drag, 0, 200) : setSwiped({ known: dx > 0 }),
        onPanResponderTerminationRequest: () => false,
        onPanResponderTerminate: () => void glide(drag, 0, 200),
      }),
    [drag, swipeable],
  );

  const face = (outputRange: string[]) => ({
    transform: [{ perspective: 1400 }, { rotateY: turn.interpolate({ inputRange: [0, 1], outputRange }) }],
  });
  const verdict = (inputRange: number[], outputRange: number[]) => ({
    opacity: drag.interpolate({ inputRange, outputRange, extrapolate: 'clamp' }),
  });
  return {
    panHandlers,
    card: {
      transform: [
        { translateX: drag },
        { rotate: drag.interpolate({ inputRange: [-300, 300], outputRange: ['-8deg', '8deg'] }) },
        { scale: entry.interpolate({ inputRange: [0, 1], outputRange: [0.94, 1] }) },
      ],
    },
    front: face(['0deg', '180deg']),
    back: face(['-180deg', '0deg']),
    known: verdict([0, SWIPE_ANSWERS], [0, 1]),
    again: verdict([-SWIPE_ANSWERS, 0], [1, 0]),
  };
}
