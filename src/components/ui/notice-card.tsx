import type { Accent } from '@/constants/palette';

import { accentIcons } from './callout';
import { Card } from './card';
import { Icon } from './icon';
import { ListRow } from './list-row';

/** Something that needs attention, and the way to it. */
export function NoticeCard({ accent, ...row }: { accent: Accent; title: string; onPress: () => void }) {
  return (
    <Card flush>
      <ListRow {...row} leading={<Icon icon={accentIcons[accent]} ink={accent} />} />
    </Card>
  );
}
