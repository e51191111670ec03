import { FlashList, type FlashListRef } from '@shopify/flash-list';
import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import type { Conversation } from '@domain/chat/conversation';
import { isUnread } from '@domain/chat/timeline';

import { elevation, radius, space, TOUCH } from '@/constants/tokens';
import { useMe } from '@/hooks/auth/use-me';
import { useChatRead, useMarkRead } from '@/hooks/chat/use-conversation';
import type { MessageRow } from '@/hooks/chat/use-timeline';
import type { Paged } from '@/hooks/data/use-paged-list';
import { useInView } from '@/hooks/notifications/use-showing';
import { tick } from '@/lib/feedback';
import { useOnline } from '@/stores/connection';

import { Button, IconButton } from '../ui/button';
import { Text } from '../ui/text';
import { MessageLine } from './message-line';
import { MessageMenu } from './message-menu';

/** Within this share of its height from the end, the list follows new messages. */
const FOLLOWS_WITHIN = 0.3;

const anchoring = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOWS_WITHIN,
  animateAutoScrollToBottom: false,
};

type Paging = Pick<Paged<MessageRow>, 'hasMore' | 'loadMore'>;

function Earlier({ hasMore, loadMore }: Paging) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <View style={styles.earlier}>
      {hasMore && online ? (
        <Button kind="quiet" label={t('chat.earlier')} onPress={loadMore} />
      ) : (
        <Text kind="caption" ink="muted" center>
          {t(hasMore ? 'chat.earlierOffline' : 'chat.private')}
        </Text>
      )}
    </View>
  );
}

export function MessageList({ chat, rows, ...paging }: Paging & { chat: Conversation; rows: MessageRow[] }) {
  const { t } = useTranslation();
  const me = useMe();
  const list = useRef<FlashListRef<MessageRow>>(null);
  const [scrolledBack, setScrolledBack] = useState(false);
  const [menuId, setMenuId] = useState<string>();
  const inMenu = rows.find(({ message }) => message.id === menuId)?.message;
  const openMenu = useCallback((id: string) => {
    tick();
    setMenuId(id);
  }, []);

  const newestAt = rows.findLast(({ waiting }) => !waiting)?.message.createdAt;
  useMarkRead(chat.id, useInView() && !scrolledBack ? newestAt : undefined);
  const since = useChatRead(chat.id)?.lastReadAt ?? 0;

  function follow({ contentSize, contentOffset: { y }, layoutMeasurement: { height } }: NativeScrollEvent) {
    const farFromEnd = contentSize.height - y - height > height * FOLLOWS_WITHIN;
    setScrolledBack(farFromEnd);
    if (farFromEnd && y < height / 2) paging.loadMore();
  }

  // Writing goes to the end, and so does the server's answer, since the list may have shifted in between.
  const toLatest = () => void list.current?.scrollToEnd({ animated: false });
  const unsentId = rows.at(-1)?.item?.id;
  const followedId = useRef(unsentId);
  useEffect(() => {
    if (unsentId !== followedId.current) toLatest();
    followedId.current = unsentId;
  }, [unsentId]);

  return (
    <>
      <FlashList
        ref={list}
        testID="messages"
        data={rows}
        keyExtractor={({ message }) => message.id}
        getItemType={({ message }) => (message.attachmentUrl ? 'photo' : 'text')}
        renderItem={({ item }) => <MessageLine {...item} inGroup={chat.type === 'group'} onMenu={openMenu} />}
        ListHeaderComponent={<Earlier {...paging} />}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={anchoring}
        onScroll={({ nativeEvent }) => follow(nativeEvent)}
        keyboardShouldPersistTaps="handled"
        // In a browser, any scrolling would take the focus out of the composer.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
      />
      {scrolledBack && (
        <IconButton
          kind="secondary"
          icon={IconArrowDown}
          label={t('chat.toLatest')}
          count={rows.filter(({ message }) => isUnread(message, { since, readerId: me.id })).length}
          onPress={toLatest}
          style={styles.toLatest}
        />
      )}
      {inMenu && (
        <MessageMenu message={inMenu} own={inMenu.senderId === me.id} onClose={() => setMenuId(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  earlier: {
    minHeight: TOUCH,
    marginTop: space.snug,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
  content: { paddingBottom: space.snug },
  toLatest: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderRadius: radius.round,
    boxShadow: elevation.overlay,
  },
});
