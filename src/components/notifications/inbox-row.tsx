import { useLinkTo } from '@react-navigation/native';
import IconMessageCircle from '@tabler/icons-react-native/IconMessageCircle';
import IconNews from '@tabler/icons-react-native/IconNews';
import IconSchool from '@tabler/icons-react-native/IconSchool';
import IconShieldLock from '@tabler/icons-react-native/IconShieldLock';
import IconTicket from '@tabler/icons-react-native/IconTicket';
import { useTranslation } from 'react-i18next';

import type { InboxEntry } from '@domain/notifications/inbox';
import { notices } from '@domain/notifications/notices';

import { useMe } from '@/hooks/auth/use-me';
import { usePerson } from '@/hooks/people/use-person';
import { formatAgo } from '@/lib/format';
import { markRead } from '@/services/notifications/read-marks';

import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { IconTile } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';

/** In the colours of the areas' cards on Home. */
const tiles = {
  news: { icon: IconNews, accent: 'brand' },
  chat: { icon: IconMessageCircle, accent: 'info' },
  tickets: { icon: IconTicket, accent: 'warning' },
  learning: { icon: IconSchool, accent: 'brand' },
  administration: { icon: IconShieldLock, accent: 'danger' },
} as const;

export function InboxRow({ entry }: { entry: InboxEntry }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { locale } = useMe();
  const { name: actor } = usePerson(entry.actorId);
  const notice = notices[entry.kind];
  const { title, body } = notice[locale]({ subject: entry.subject, actor });
  return (
    <Card flush>
      <ListRow
        title={title}
        subtitle={body}
        leading={<IconTile {...tiles[notice.toggle ?? 'administration']} round />}
        trailing={entry.read ? undefined : <Badge color="green" label={t('notifications.new')} />}
        onPress={() => {
          if (!entry.read) markRead(entry);
          linkTo(entry.path);
        }}
      >
        <Text kind="caption" ink="muted">
          {formatAgo(entry.createdAt)}
        </Text>
      </ListRow>
    </Card>
  );
}
