import { useRef, useState } from 'react';
import { useWindowDimensions, type GestureResponderEvent, type ViewProps } from 'react-native';

export const ZOOM_MAX = 6;

const within = (value: number, least: number, most: number) => Math.min(Math.max(value, least), most);

/** The middle of the fingers, and how far apart they are: zero for one finger or a mouse. */
function gripOf({ nativeEvent }: GestureResponderEvent) {
  const [a = nativeEvent, b = a] = nativeEvent.touches;
  const spread = Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY);
  return { x: (a.pageX + b.pageX) / 2, y: (a.pageY + b.pageY) / 2, spread };
}

/** Pinching and dragging for content that fills the window. */
export function useZoom() {
  const { width, height } = useWindowDimensions();
  const [{ scale, x, y }, setView] = useState({ scale: 1, x: 0, y: 0 });
  const grip = useRef({ x: 0, y: 0, spread: 0 });

  /** What was under `from` ends up under `to`. */
  const zoomBy = (factor: number, from = { x: width / 2, y: height / 2 }, to = from) =>
    setView((view) => {
      const next = within(view.scale * factor, 1, ZOOM_MAX);
      const shift = (axis: 'x' | 'y', middle: number) => {
        const held = (from[axis] - middle - view[axis]) / view.scale;
        return within(to[axis] - middle - held * next, middle * (1 - next), middle * (next - 1));
      };
      return { scale: next, x: shift('x', width / 2), y: shift('y', height / 2) };
    });

  /** Shows what lies that many tenths of the window to the right and below. */
  const pan = (right: number, down: number) =>
    zoomBy(1, { x: (right * width) / 10, y: (down * height) / 10 }, { x: 0, y: 0 });

  const regrip = (event: GestureResponderEvent) => void (grip.current = gripOf(event));
  const handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderStart: regrip,
    onResponderEnd: regrip,
    onResponderMove(event) {
      const [before, now] = [grip.current, gripOf(event)];
      grip.current = now;
      zoomBy(before.spread && now.spread ? now.spread / before.spread : 1, before, now);
    },
  };

  return { scale, zoomBy, pan, handlers, transform: [{ translateX: x }, { translateY: y }, { scale }] };
}
