import { useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import type { Comment } from '@domain/tickets/ticket';

import type { Shown } from './unsent';

const NEAR_END = 48;

/**
 * Props for a thread's page that keep its end in view once there is a comment, until the person scrolls back.
 * Their own new comment brings them to the end again.
 */
export function useThreadScroll(entries: Shown<Comment>[]) {
  const ref = useRef<ScrollView>(null);
  const position = useRef({ following: true, offset: 0 });
  const unsentId = entries.at(-1)?.unsent?.id;
  useEffect(() => {
    if (!unsentId) return;
    position.current.following = true;
    ref.current?.scrollToEnd({ animated: false });
  }, [unsentId]);

  const follow = () => {
    if (position.current.following && entries.some(({ change }) => !change))
      ref.current?.scrollToEnd({ animated: false });
  };
  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const offset = nativeEvent.contentOffset.y;
    const atEnd = offset + nativeEvent.layoutMeasurement.height > nativeEvent.contentSize.height - NEAR_END;
    const { following, offset: before } = position.current;
    position.current = { offset, following: atEnd || (following && offset >= before) };
  };
  return { ref, onScroll, scrollEventThrottle: 100, onContentSizeChange: follow, onLayout: follow };
}
