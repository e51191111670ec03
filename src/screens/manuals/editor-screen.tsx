import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { versionSource } from '@/api-client/manuals';
import { ManualForm } from '@/components/manuals/manual-form';
import { Pending } from '@/components/templates/loaded';
import { Screen } from '@/components/templates/screen';
import type { RouteProps } from '@/constants/routes';
import { useLiveDoc } from '@/hooks/data/use-live';
import { useUnsavedText } from '@/hooks/manuals/use-unsaved-text';

/** Finds the stored draft and any unsaved text, then opens the form. `givenId` is null for a new manual. */
function Editor({ givenId, version }: { givenId: string | null; version: number }) {
  const { t } = useTranslation();
  const [freshId] = useState(randomUUID);
  const kept = useUnsavedText(givenId);
  const { restored } = kept;
  const manualId = givenId ?? restored?.manualId ?? freshId;
  // A new manual is watched too once it is restored: its last save may have arrived before the app was closed.
  const blank = manualId === freshId;
  const live = useLiveDoc(blank ? null : versionSource({ manualId, version }));
  const stored = blank ? null : live.data;

  // Once open, the form stays, whatever happens to the draft or to the connection.
  const [open, setOpen] = useState(false);
  if (!open && restored !== undefined && (restored || stored !== undefined)) setOpen(true);
  if (open) return <ManualForm {...{ manualId, version, stored, kept }} isNew={!givenId} />;
  return (
    <Screen title={t(givenId ? 'manuals.editor.edit' : 'manuals.editor.new')}>
      <Pending query={live} shape="record" />
    </Screen>
  );
}

export function NewManualScreen({ route }: RouteProps<'NewManual'>) {
  return <Editor givenId={null} version={Number(route.params?.version ?? 1)} />;
}

export function EditorScreen({ route }: RouteProps<'ManualEditor'>) {
  return (
    <Editor
      key={route.params.manualId}
      givenId={route.params.manualId}
      version={Number(route.params.version)}
    />
  );
}
