import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { keysOfAudience, type Audience } from '@domain/news/audience';

import { useAsked } from '@/hooks/data/use-asked';
import { useOnline } from '@/stores/connection';

import { Callout } from '../../ui/callout';

/** How many people an audience holds today. */
export function HeadCount({ audience, invalid }: { audience: Audience; invalid?: boolean }) {
  const { t } = useTranslation();
  const online = useOnline();
  const chosen = keysOfAudience(audience).length > 0;
  const { data, error } = useAsked('news.headCount', chosen ? audience : null);
  if (!chosen)
    return <Callout accent={invalid ? 'danger' : 'warning'} message={t('news.problems.noAudience')} />;
  const pending = t(error || !online ? 'news.audience.uncounted' : 'news.audience.counting');
  return (
    <View aria-live="polite">
      <Callout
        icon={IconUsers}
        accent={data?.people === 0 ? 'warning' : 'info'}
        message={data ? t('news.audience.headCount', { count: data.people }) : pending}
      />
    </View>
  );
}
