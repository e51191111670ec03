import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '@domain/chat/conversation';

import { space, TOUCH } from '@/constants/tokens';
import type { MessageRow } from '@/hooks/chat/use-timeline';
import type { Paged } from '@/hooks/data/use-paged-list';
import { tick } from '@/lib/feedback';
import { useOnline } from '@/stores/connection';

import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { MessageLine } from './message-line';
import { MessageMenu } from './message-menu';
import { MessageScroller, type Scroller, type ScrollPlace } from './message-scroller';
import { ReadingPosition } from './reading-position';

/** Within this share of its height from the end, the list follows new messages. */
const FOLLOWS_WITHIN = 0.3;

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
  const list = useRef<Scroller>(null);
  const [scrolledBack, setScrolledBack] = useState(false);
  const [menuId, setMenuId] = useState<string>();
  const inMenu = rows.find(({ message }) => message.id === menuId)?.message;
  const openMenu = useCallback((id: string) => {
    tick();
    setMenuId(id);
  }, []);
  const inGroup = chat.type === 'group';
  const renderRow = useCallback(
    ({ item }: { item: MessageRow }) => <MessageLine {...item} inGroup={inGroup} onMenu={openMenu} />,
    [inGroup, openMenu],
  );

  function follow({ above, height, below }: ScrollPlace) {
    const farFromEnd = below > height * FOLLOWS_WITHIN;
    setScrolledBack(farFromEnd);
    if (farFromEnd && above < height / 2) paging.loadMore();
  }

  // Writing goes to the end, and so does the server's answer, since the list may have shifted in between.
  const toLatest = () => list.current?.toLatest();
  const unsentId = rows.at(-1)?.item?.id;
  const followedId = useRef(unsentId);
  useEffect(() => {
    if (unsentId !== followedId.current) toLatest();
    followedId.current = unsentId;
  }, [unsentId]);

  return (
    <>
      <MessageScroller
        ref={list}
        rows={rows}
        renderItem={renderRow}
        header={<Earlier {...paging} />}
        followsWithin={FOLLOWS_WITHIN}
        onMove={follow}
      />
      <ReadingPosition conversationId={chat.id} rows={rows} scrolledBack={scrolledBack} toLatest={toLatest} />
      {inMenu && <MessageMenu message={inMenu} onClose={() => setMenuId(undefined)} />}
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
});
