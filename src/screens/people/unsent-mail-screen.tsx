import IconMailCheck from '@tabler/icons-react-native/IconMailCheck';
import { useTranslation } from 'react-i18next';

import { RetryMailButton, UnsentMailCard } from '@/components/people/unsent-mail-card';
import { ListScreen } from '@/components/templates/list-screen';
import { RecordList } from '@/components/templates/record-list';
import { Row } from '@/components/ui/stack';
import { useAsked } from '@/hooks/data/use-asked';

const REFRESH_EVERY = 10_000;

export function UnsentMailScreen() {
  const { t } = useTranslation();
  const { data, error, refetch } = useAsked('people.unsentMail', {}, REFRESH_EVERY);
  const { failed = [], waiting = 0 } = data ?? {};
  const retryAll = failed.length > 1 && (
    <Row>
      <RetryMailButton mails={failed} label={t('people.mail.retryAll', { count: failed.length })} />
    </Row>
  );
  return (
    <ListScreen
      title={t('people.mail.title')}
      subtitle={waiting > 0 ? t('people.mail.waiting', { count: waiting }) : undefined}
      refreshes={{ refetch }}
      toolbar={retryAll}
    >
      <RecordList
        query={{ data: data?.failed, error, refetch }}
        renderRow={(mail) => <UnsentMailCard mail={mail} />}
        empty={{ icon: IconMailCheck, title: t('people.mail.empty'), message: t('people.mail.emptyHint') }}
      />
    </ListScreen>
  );
}
