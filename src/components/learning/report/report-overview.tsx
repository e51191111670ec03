import IconHelpCircle from '@tabler/icons-react-native/IconHelpCircle';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import { useTranslation } from 'react-i18next';

import {
  finishedCount,
  headCount,
  REPORT_REFRESH,
  statesOf,
  type CourseSummary,
  type StateCounts,
} from '@domain/learning/report';

import { useAsked } from '@/hooks/data/use-asked';

import { Loaded } from '../../templates/loaded';
import { Page } from '../../templates/page';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Figures } from '../../ui/figures';
import { Row, Stack } from '../../ui/stack';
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

interface Props {
  courseId: string;
  summary: CourseSummary;
  onUnstarted: () => void;
}

export function ReportOverview({ courseId, summary, onUnstarted }: Props) {
  const { t } = useTranslation();
  const { counts, hasTest } = summary;
  return (
    <Page width="table">
      <Section title={t('learning.report.allStaff')} icon={IconUsers}>
        <Figures
          items={statesOf(summary).map((state) => ({
            label: t(`learning.states.${state}`),
            value: counts[state],
          }))}
        />
        <Finished counts={counts} />
        {counts.notStarted > 0 && (
          <Row>
            <Button kind="secondary" label={t('learning.report.showUnstarted')} onPress={onUnstarted} />
          </Row>
        )}
      </Section>
      {hasTest && <MissedQuestions courseId={courseId} />}
    </Page>
  );
}
