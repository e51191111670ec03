import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import { useTranslation } from 'react-i18next';

import type { ImportProgress } from '@domain/people/import/records';

import { DetailScreen } from '@/components/templates/detail-screen';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Section } from '@/components/ui/card';
import { Figures } from '@/components/ui/figures';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Steps } from '@/components/ui/steps';
import type { RouteProps } from '@/constants/routes';
import { useImportProgress, useImportSteps } from '@/hooks/people/use-import';

function ProgressCard({
  progress: { total, added, changed, skipped, finishedAt },
}: {
  progress: ImportProgress;
}) {
  const { t } = useTranslation();
  const finished = finishedAt !== null;
  const title = t(finished ? 'people.import.finished' : 'people.import.running');
  return (
    <Section title={title} icon={finished ? IconCircleCheck : IconFileImport}>
      <ProgressBar label={title} share={finished ? 1 : (added + changed + skipped) / total} />
      <Figures
        items={[
          { label: t('people.import.counts.added'), value: added },
          { label: t('people.import.counts.changed'), value: changed },
        ]}
      />
      {!finished && <Callout message={t('people.import.mayLeave')} />}
      {finished && added > 0 && <Callout accent="brand" message={t('people.import.inviting')} />}
      {skipped > 0 && <Callout accent="warning" message={t('people.import.skipped', { count: skipped })} />}
    </Section>
  );
}

export function ImportProgressScreen({ route, navigation }: RouteProps<'ImportProgress'>) {
  const { t } = useTranslation();
  const labels = useImportSteps();
  return (
    <DetailScreen
      title={t('people.import.title')}
      query={useImportProgress(route.params.importId)}
      footer={<Button grow label={t('people.import.toList')} onPress={() => navigation.popTo('People')} />}
    >
      {(progress) => (
        <>
          <Steps labels={labels} current={2} />
          <ProgressCard progress={progress} />
        </>
      )}
    </DetailScreen>
  );
}
