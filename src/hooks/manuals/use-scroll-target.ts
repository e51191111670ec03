import { useCallback, useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';

import { space } from '@/constants/tokens';

/**
 * Scrolls a page to one of its parts, and keeps it there while images above it load, until the reader scrolls.
 * `content` goes on a view at the very top of the page, and `target` on the part with the current `anchor`.
 */
export function useScrollTarget(initial: string | undefined) {
  // An object, so that choosing the same anchor again scrolls again.
  const [wanted, setWanted] = useState({ anchor: initial, opening: true });
  const page = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const target = useRef<View>(null);
  const heldAt = useRef<number>(undefined);

  const align = useCallback(() => {
    if (!content.current) return;
    target.current?.measureLayout(content.current, (_left, top) => {
      heldAt.current = top;
      page.current?.scrollTo({ y: top, animated: false });
    });
  }, []);
  useEffect(align, [align, wanted]);

  return {
    ...wanted,
    goTo: (anchor: string) => setWanted({ anchor, opening: false }),
    content,
    target,
    pageProps: {
      ref: page,
      scrollEventThrottle: 100,
      onContentSizeChange: () => heldAt.current !== undefined && align(),
      onScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) {
        if (Math.abs(contentOffset.y - (heldAt.current ?? 0)) > space.xs) heldAt.current = undefined;
      },
    },
  };
}
