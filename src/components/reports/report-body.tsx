import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NAME_MAX } from '@domain/people/user';
import type { ReaderGroup } from '@domain/reports/reader';
import { placesOf, type ReadReport } from '@domain/reports/report';

import { useReaderGroups } from '@/hooks/reports/use-readers';
import { useLayout } from '@/hooks/ui/use-layout';

import { Segments } from '../ui/segments';
import { SearchBox } from '../ui/text-box';
import { CurveCard } from './curve-card';
import { MomentSheet } from './moment-sheet';
import { PlaceList } from './place-list';
import { ProgressCard } from './progress-card';
import { ReaderList } from './reader-list';
import { ReportLayout } from './report-layout';
import { SummaryCard, type ReportSheet } from './summary-card';
import { WordingsSheet } from './wordings-sheet';

/** On a phone, a search would take more room than this many locations are worth. */
const FEW_PLACES = 10;

interface Props {
  report: ReadReport;
  stale: boolean;
  onMoment: (asOf: number) => void;
}

export function ReportBody({ report, stale, onMoment }: Props) {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const [view, setView] = useState<'places' | ReaderGroup>('places');
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState<ReportSheet | null>(null);
  const close = () => setSheet(null);
  const views = [{ value: 'places', label: t('reports.locations') } as const, ...useReaderGroups(report)];

  const searchable = wide || view !== 'places' || placesOf(report).length > FEW_PLACES || !!search;
  const controls = (
    <>
      <Segments
        options={views}
        value={view}
        onChange={(chosen) => {
          setView(chosen);
          setSearch('');
        }}
      />
      {searchable && (
        <SearchBox
          label={t(view === 'places' ? 'reports.findLocation' : 'reports.findPerson')}
          maxLength={NAME_MAX}
          value={search}
          onChangeText={setSearch}
        />
      )}
    </>
  );
  // On a phone the people come right under their tab, with no cards to scroll past.
  const summary =
    wide || (view === 'places' && !search) ? (
      <>
        <SummaryCard report={report} stale={stale} onOpen={setSheet} />
        <CurveCard report={report} />
      </>
    ) : (
      !search && <ProgressCard report={report} progress={report} stale={stale} />
    );

  return (
    <>
      <ReportLayout summary={summary} controls={controls}>
        {(header) =>
          view === 'places' ? (
            <PlaceList report={report} search={search} header={header} />
          ) : (
            <ReaderList key={view} report={report} group={view} search={search} header={header} />
          )
        }
      </ReportLayout>
      {sheet === 'moment' && <MomentSheet report={report} onChoose={onMoment} onClose={close} />}
      {sheet === 'wordings' && <WordingsSheet report={report} onClose={close} />}
    </>
  );
}
