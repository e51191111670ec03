import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { useTranslation } from 'react-i18next';

import { useAsked } from '@/hooks/data/use-asked';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { Loaded } from '../templates/loaded';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { ListRow } from '../ui/list-row';
import { Sheet } from '../ui/sheet';

/** The posts that one place is behind with, each leading to the people concerned. */
export function BacklogSheet({
  placeId,
  name,
  onClose,
}: {
  placeId: string;
  name: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const backlog = useAsked('reports.backlog', { placeId });

  function open(postId: string) {
    onClose();
    navigation.navigate('PlaceReaders', { postId, placeId });
  }

  return (
    <Sheet title={name} onClose={onClose}>
      {backlog.data?.length === 0 && (
        <EmptyState icon={IconCircleCheck} title={t('reports.overview.noBacklog')} />
      )}
      <Loaded query={backlog}>
        {(posts) =>
          posts.map(({ postId, title, outstanding }) => (
            <Card key={postId} flush>
              <ListRow
                title={title}
                subtitle={t('reports.place.open', { open: outstanding })}
                onPress={() => open(postId)}
              />
            </Card>
          ))
        }
      </Loaded>
    </Sheet>
  );
}
