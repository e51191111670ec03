import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { rowOrder } from './row-order';

/** How far beyond the visible rows a list draws. FlashList's default in a browser is twice this, and slower to open. */
export const DRAW_DISTANCE = 250;

/**
 * The cell of a FlashList. A browser reports a layout a moment late, to the handler of the row that the cell held
 * then. If the list has shrunk since, FlashList throws, so only the present handler gets it.
 */
export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const present = useRef(onLayout);
  useLayoutEffect(() => {
    present.current = onLayout;
    return () => void (present.current = undefined);
  }, [onLayout]);
  return <View {...props} {...rowOrder(index)} onLayout={(event) => present.current?.(event)} />;
}
