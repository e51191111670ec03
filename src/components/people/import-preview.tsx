import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconFileSpreadsheet from '@tabler/icons-react-native/IconFileSpreadsheet';
import { useTranslation } from 'react-i18next';

import { changedFields } from '@domain/people/import/merge';
import { describeProblem } from '@domain/people/import/problems';
import {
  OUTCOMES,
  type ImportedFields,
  type ImportPreview as Preview,
  type PreviewRow,
} from '@domain/people/import/records';

import { useMe } from '@/hooks/auth/use-me';
import { useLocationName } from '@/hooks/people/use-locations';
import { saveProblems } from '@/services/people-files';

import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Section } from '../ui/card';
import { Figures } from '../ui/figures';
import { Text } from '../ui/text';
import { PreviewGroup } from './preview-group';
import { roleNames } from './role-names';

function Summary({ name, preview }: { name: string; preview: Preview }) {
  const { t } = useTranslation();
  const { added, changed, problems, ignoredColumns, namesToCheck } = preview;
  return (
    <Section title={name} icon={IconFileSpreadsheet}>
      <Figures
        items={[
          ...OUTCOMES.map((outcome) => ({
            label: t(`people.import.counts.${outcome}`),
            value: preview[outcome].count,
          })),
          {
            label: t('people.import.counts.faulty'),
            value: problems.length,
            ink: problems.length > 0 ? 'danger' : 'text',
          },
        ]}
      />
      {added.count + changed.count === 0 && <Callout message={t('people.import.nothingToDo')} />}
      {added.count > 0 && <Callout message={t('people.import.willInvite', { count: added.count })} />}
      {problems.length > 0 && <Callout accent="warning" message={t('people.import.faultsSkipped')} />}
      {namesToCheck.length > 0 && (
        <Callout accent="warning" message={t('people.import.checkNames.cause')}>
          <Text kind="strong">{namesToCheck.join('\n')}</Text>
        </Callout>
      )}
      {ignoredColumns.length > 0 && (
        <Callout message={t('people.import.ignored', { names: ignoredColumns.join(', ') })} />
      )}
    </Section>
  );
}

/** What importing a file would do. */
export function ImportPreview({ name, preview }: { name: string; preview: Preview }) {
  const { t } = useTranslation();
  const { locale } = useMe();
  const locationName = useLocationName();
  const { problems, newLocations } = preview;

  const inWords = (fields: ImportedFields) => ({
    displayName: fields.displayName,
    roles: roleNames(fields.roles),
    locationId:
      locationName(fields.locationId) ||
      (newLocations.find(({ id }) => id === fields.locationId)?.name ?? t('people.fields.noLocation')),
    locale: t(`common.languages.${fields.locale}`),
  });

  function describePerson({ row, email, before, after }: PreviewRow) {
    const now = inWords(after);
    const details = before
      ? changedFields(before, after).map(
          (field) => `${t(`people.fields.${field}`)}: ${inWords(before)[field]} → ${now[field]}`,
        )
      : [[now.roles, now.locationId, now.locale].join(' · ')];
    return { row, heading: now.displayName, lines: [email, ...details] };
  }

  return (
    <>
      <Summary name={name} preview={preview} />
      <PreviewGroup
        title={t('people.import.groups.faulty')}
        items={problems}
        describe={(problem) => ({ row: problem.row, lines: [describeProblem(problem, locale)] })}
        action={
          <Button
            kind="quiet"
            icon={IconDownload}
            label={t('people.import.saveFaults')}
            onPress={() => saveProblems(problems, locale)}
          />
        }
      />
      <PreviewGroup
        title={t('people.import.groups.locations')}
        items={newLocations}
        describe={(place) => ({ heading: place.name, lines: [place.region] })}
      />
      {OUTCOMES.map((outcome) => (
        <PreviewGroup
          key={outcome}
          title={t(`people.import.groups.${outcome}`)}
          items={preview[outcome].rows}
          total={preview[outcome].count}
          describe={describePerson}
        />
      ))}
    </>
  );
}
