import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useTranslation } from 'react-i18next';

import type { Manual } from '@domain/manuals/manual';

import { versionParams } from '@/constants/routes/manuals';
import { useMe } from '@/hooks/auth/use-me';
import { useLatestVersion } from '@/hooks/manuals/use-latest-version';
import { useManualActions } from '@/hooks/manuals/use-manual-actions';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { Button, IconButton } from '../ui/button';

interface Props {
  manual: Manual;
  onRelease: () => void;
}

function DraftActions({ manual, onRelease }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { takeOver, discard } = useManualActions(manual);
  const mine = manual.ownerId === useMe().id;
  const edit = () => navigation.navigate('ManualEditor', versionParams(manual));
  return (
    <>
      <Button
        grow
        kind="secondary"
        label={t(mine ? 'common.edit' : 'manuals.actions.takeOver')}
        onPress={mine ? edit : takeOver}
      />
      <Button grow label={t('manuals.actions.release')} onPress={onRelease} />
      {mine && (
        <IconButton
          kind="secondary"
          ink="danger"
          icon={IconTrash}
          label={t('manuals.actions.discard')}
          onPress={discard}
        />
      )}
    </>
  );
}

function VersionActions({ manual }: { manual: Manual }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { newVersion, withdraw } = useManualActions(manual);
  const latest = useLatestVersion(manual.manualId)?.data ?? manual;
  return (
    <>
      {latest.version > manual.version ? (
        <Button
          grow
          label={t(latest.status === 'draft' ? 'manuals.actions.openDraft' : 'manuals.actions.openLatest')}
          onPress={() => navigation.push('ManualVersion', versionParams(latest))}
        />
      ) : (
        <Button grow label={t('manuals.actions.newVersion')} onPress={newVersion} />
      )}
      {manual.status === 'released' && (
        <Button grow kind="danger" label={t('manuals.actions.withdraw')} onPress={withdraw} />
      )}
    </>
  );
}

/** An editor's buttons for a version. */
export function ManualActions({ manual, onRelease }: Props) {
  return manual.status === 'draft' ? (
    <DraftActions manual={manual} onRelease={onRelease} />
  ) : (
    <VersionActions manual={manual} />
  );
}
