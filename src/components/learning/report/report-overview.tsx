import IconHelpCircle from '@tabler/icons-react-native/IconHelpCircle';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useTranslation } from 'react-i18next';

import {
  finishedCount,
  headCount,
  REPORT_REFRESH,
  type CourseSummary,
  type StateCounts,
} from '@domain/learning/report';
import { COURSE_STATES } from '@domain/learning/standing';

import { useAsked } from '@/hooks/data/use-asked';

import { Loaded } from '../../templates/loaded';
import { Page } from '../../templates/page';
import { Section } from '../../ui/card';
import { Figures } from '../../ui/figures';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { Tally } from '../tally';

export function Finished({ counts }: { counts: StateCounts }) {
  const { t } = useTranslation();
  const [finished, total] = [finishedCount(counts), headCount(counts)];
  return <Tally share={finished / total} label={t('learning.report.finished', { finished, total })} />;
}

function MissedQuestions({ courseId }: { courseId: string }) {
  const { t } = useTranslation();
  const questions = useAsked('learning.missedQuestions', { courseId }, REPORT_REFRESH);
  return (
    <Section title={t('learning.report.missed')} icon={IconHelpCircle}>
      <Loaded query={questions}>
        {(rows) =>
          rows.map(({ id, text, missed, asked }) => (
            <Stack key={id} gap="xs">
              <Text kind="label">{text}</Text>
              <Tally
                accent="warning"
                share={missed / asked}
                label={t('learning.report.missedIn', { missed, count: asked })}
              />
            </Stack>
          ))
        }
      </Loaded>
      {questions.data?.length === 0 && (
        <Text kind="small" ink="muted">
          {t('learning.report.noneMissed')}
        </Text>
      )}
    </Section>
  );
}

export function ReportOverview({
  courseId,
  summary: { counts, hasTest },
}: {
  courseId: string;
  summary: CourseSummary;
}) {
  const { t } = useTranslation();
  return (
    <Page width="table">
      <Section title={t('learning.report.allStaff')} icon={IconUsers}>
        <Figures
          items={COURSE_STATES.map((state) => ({
            label: t(`learning.states.${state}`),
            value: counts[state],
          }))}
        />
        <Finished counts={counts} />
      </Section>
      {hasTest && <MissedQuestions courseId={courseId} />}
    </Page>
  );
}
