import { Fragment, useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { space, TOUCH } from '@/constants/tokens';

import type { ScrollerProps } from './message-scroller';
import { ScrollAnchor } from './scroll-anchor.web';

/** More rows are drawn when the view comes this close to the edge of those that are. */
const MARGIN = 600;
const ROWS_A_STEP = 5;
const ROWS_MAX = 150;

/**
 * The keyboard and screen readers follow the page's own order, which a recycling list mixes up. So a browser gets the
 * rows around the view as plain elements, and lays them out itself. Its scroll position counts back from the end.
 */
export function MessageScroller({ ref, rows, renderItem, header, followsWithin, onMove }: ScrollerProps) {
  const view = useRef<ScrollView>(null);
  const boxOf = (): HTMLElement | undefined => view.current?.getScrollableNode();
  const screenful = Math.ceil(useWindowDimensions().height / TOUCH);
  // Without a first, the drawn rows are one screenful. Without a last, they reach to the latest message.
  const [drawn, setDrawn] = useState<{ firstId?: string; lastId?: string }>({});
  const indexOf = (id?: string) => (id ? rows.findLastIndex(({ message }) => message.id === id) : -1);
  const end = indexOf(drawn.lastId) + 1 || rows.length;
  const start = Math.max(drawn.firstId ? indexOf(drawn.firstId) : end - screenful, end - ROWS_MAX, 0);
  const reachesLatest = end === rows.length;

  const draw = (from: number, to: number) =>
    setDrawn({
      firstId: rows[from]?.message.id,
      lastId: to < rows.length ? rows[to - 1]?.message.id : undefined,
    });

  function look() {
    const box = boxOf();
    // A covered screen has no height.
    if (!box?.clientHeight) return;
    const [height, below] = [box.clientHeight, -box.scrollTop];
    const above = box.scrollHeight - height - below;
    const earlier = Math.max(start - ROWS_A_STEP, 0);
    if (start > 0 && above < MARGIN) draw(earlier, Math.min(end, earlier + ROWS_MAX));
    else if (!reachesLatest && below < MARGIN) draw(start, end + ROWS_A_STEP);
    onMove({ above: start > 0 ? Infinity : above, height, below: reachesLatest ? below : Infinity });
  }

  useEffect(() => {
    const frame = requestAnimationFrame(look);
    return () => cancelAnimationFrame(frame);
  });

  // The latest rows are drawn before the view moves, since the anchor would hold it at the end of the old ones.
  const toEnd = () => view.current?.scrollTo({ y: 0, animated: false });
  useImperativeHandle(ref, () => ({ toLatest: reachesLatest ? toEnd : () => setDrawn({}) }));
  useLayoutEffect(() => {
    if (!drawn.firstId) toEnd();
  }, [drawn]);

  return (
    <ScrollAnchor
      boxOf={boxOf}
      followsWithin={followsWithin}
      latestId={reachesLatest ? rows.at(-1)?.message.id : undefined}
    >
      <ScrollView
        ref={view}
        testID="messages"
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={look}
        style={styles.fromEnd}
        contentContainerStyle={styles.content}
      >
        {start === 0 ? header : <View style={styles.undrawn} />}
        {rows.slice(start, end).map((item) => (
          <Fragment key={item.message.id}>{renderItem({ item })}</Fragment>
        ))}
      </ScrollView>
    </ScrollAnchor>
  );
}

const styles = StyleSheet.create({
  fromEnd: { flexDirection: 'column-reverse' },
  // Higher than the header, or a view at the very top would be pushed down when an earlier page arrives.
  undrawn: { height: 2 * TOUCH },
  content: { paddingBottom: space.snug },
});
