import { endOfDay } from 'date-fns/endOfDay';
import { endOfMinute } from 'date-fns/endOfMinute';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadReport } from '@domain/reports/report';

import { FormSheet } from '../templates/form-sheet';
import { DateField } from '../ui/date-field';
import { SwitchRow } from '../ui/switch-row';

interface Props {
  report: ReadReport;
  onChoose: (asOf: number) => void;
  onClose: () => void;
}

/** Chooses the past moment that a report shows: the end of a day, or of a minute. */
export function MomentSheet({ report, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const [value, setValue] = useState(report.asOf ?? report.wordings[0]?.createdAt ?? null);
  const [timed, setTimed] = useState(report.asOf !== null && report.asOf !== endOfDay(report.asOf).getTime());
  const [tried, setTried] = useState(false);
  const valid = value !== null && value > 0;

  function choose() {
    setTried(true);
    if (!valid) return;
    onClose();
    onChoose((timed ? endOfMinute : endOfDay)(value).getTime());
  }

  return (
    <FormSheet
      title={t('reports.asOf.title')}
      unsaved={false}
      submitLabel={t('common.show')}
      onSubmit={choose}
      onClose={onClose}
    >
      {() => (
        <>
          <DateField
            required
            label={t('reports.asOf.date')}
            hint={t('reports.asOf.hint')}
            error={tried && !valid ? t('reports.asOf.missing') : undefined}
            mode={timed ? 'datetime' : 'date'}
            value={value}
            onChange={setValue}
          />
          <SwitchRow
            label={t('reports.asOf.timed')}
            hint={t('reports.asOf.timedHint')}
            value={timed}
            onChange={setTimed}
          />
        </>
      )}
    </FormSheet>
  );
}
