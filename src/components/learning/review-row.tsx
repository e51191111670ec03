import IconRepeat from '@tabler/icons-react-native/IconRepeat';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { IconTile } from '../ui/icon';
import { ListRow } from '../ui/list-row';

/** The way into the daily review. */
export function ReviewRow({ due }: { due: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={t('learning.review.title')}
      subtitle={t('learning.review.due', { count: due })}
      leading={<IconTile icon={IconRepeat} accent="warning" />}
      onPress={() => navigation.navigate('DailyReview')}
    />
  );
}
