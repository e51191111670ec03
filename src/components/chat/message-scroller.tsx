import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/tokens';
import type { MessageRow } from '@/hooks/chat/use-timeline';

export interface Scroller {
  toLatest: () => void;
}

/** The height of what is in view, and of what lies above and below it. */
export interface ScrollPlace {
  above: number;
  height: number;
  below: number;
}

export interface ScrollerProps {
  ref: Ref<Scroller>;
  /** Oldest first. */
  rows: MessageRow[];
  renderItem: (row: { item: MessageRow }) => ReactElement;
  header: ReactElement;
  /** Within this share of its height from the end, it follows new messages. Further up it holds still. */
  followsWithin: number;
  onMove: (place: ScrollPlace) => void;
}

const keyOf = ({ message }: MessageRow) => message.id;
const typeOf = ({ message }: MessageRow) => (message.attachmentUrl ? 'photo' : 'text');

/** Scrolls any number of messages, starting at their end. */
export function MessageScroller({ ref, rows, renderItem, header, followsWithin, onMove }: ScrollerProps) {
  const list = useRef<FlashListRef<MessageRow>>(null);
  useImperativeHandle(ref, () => ({ toLatest: () => void list.current?.scrollToEnd({ animated: false }) }));
  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderItem}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: followsWithin,
        animateAutoScrollToBottom: false,
      }}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const [above, height] = [contentOffset.y, layoutMeasurement.height];
        onMove({ above, height, below: contentSize.height - above - height });
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.snug } });
