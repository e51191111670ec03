import { useLinkTo } from '@react-navigation/native';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconFileCheck from '@tabler/icons-react-native/IconFileCheck';
import IconFiles from '@tabler/icons-react-native/IconFiles';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { manualPath } from '@domain/manuals/manual';
import type { Loss, ManualImport } from '@domain/word-import/import';

import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { showSuccess } from '@/lib/feedback';
import { runCommand } from '@/services/commands';
import { confirm } from '@/stores/confirm';

import { LeadCard } from '../templates/detail-screen';
import { Page } from '../templates/page';
import { Screen } from '../templates/screen';
import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Divider, Section } from '../ui/card';
import { IconTile } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { DiscardButton } from './discard-button';

function Losses({ losses }: { losses: Loss[] }) {
  const { t } = useTranslation();
  if (losses.length === 0) return <Callout accent="brand" message={t('wordImport.nothingLost')} />;
  return (
    <Section title={t('wordImport.lost')} icon={IconAlertTriangle}>
      {losses.map(({ kind, count, examples }) => (
        <Stack key={kind} gap="xxs">
          <Text kind="strong">{`${t(`wordImport.losses.${kind}.what`)} (${count})`}</Text>
          <Text kind="small" ink="muted">
            {t(`wordImport.losses.${kind}.how`)}
          </Text>
          {examples.length > 0 && (
            <Text kind="caption" ink="muted">
              {t('wordImport.examples', { examples: examples.join(' · ') })}
            </Text>
          )}
        </Stack>
      ))}
    </Section>
  );
}

/** What an import made, and the choice of what becomes of it. */
export function ImportPreview({ record }: { record: ManualImport }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const navigation = useAppNavigation();
  const { fileId, fileName, choices, drafts, losses } = record;
  const count = drafts.length;

  async function finish(outcome: 'release' | 'keep') {
    await runCommand('wordImport.finish', { fileId, outcome });
    showSuccess(t(`wordImport.${outcome}.done`));
    navigation.popTo('Tabs', { screen: 'Knowledge', params: { section: 'manuals' } });
  }

  async function release() {
    const question = {
      title: t('wordImport.release.title', { count }),
      message: t('wordImport.release.message'),
    };
    if (await confirm({ ...question, action: t('wordImport.release.action', { count: 1 }) }))
      await finish('release');
  }

  const footer = (
    <>
      <Button
        grow
        kind="secondary"
        label={t('wordImport.keep.action', { count })}
        onPress={() => finish('keep')}
      />
      <Button grow label={t('wordImport.release.action', { count })} onPress={release} />
    </>
  );
  return (
    <Screen title={t('wordImport.title')} footer={footer}>
      <Page>
        <LeadCard
          leading={<IconTile icon={IconFileCheck} size={48} />}
          title={choices.name}
          subtitle={fileName}
        >
          <Text kind="small">{t('wordImport.check')}</Text>
        </LeadCard>
        <Losses losses={losses} />
        <Section title={t('wordImport.drafts', { count })} icon={IconFiles} flush>
          {drafts.map(({ manualId, title }, index) => (
            <Fragment key={manualId}>
              {index > 0 && <Divider />}
              <ListRow title={title} onPress={() => linkTo(`${manualPath(manualId)}/versions/1`)} />
            </Fragment>
          ))}
        </Section>
        <DiscardButton record={record} />
      </Page>
    </Screen>
  );
}
