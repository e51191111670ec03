import { useState } from 'react';

import { scopeLimits } from '@domain/files/scope';
import { fileIdOf } from '@domain/files/url';
import type { ManualImport } from '@domain/word-import/import';

import { sentRefusal } from '@/api-client/commands';
import { manualImportSource } from '@/api-client/word-import';
import { describeError } from '@/lib/errors';
import { pickDocuments } from '@/services/files/pick';

import { useMe } from '../auth/use-me';
import { useLiveDoc } from '../data/use-live';
import { useUpload } from '../files/use-upload';

/** The editor's import; null while they have none. */
export const useImport = () => useLiveDoc(manualImportSource(useMe().id));

/** The document to import. After a failure it is still on the server, so that other choices need no second upload. */
export function useDocument(failed: ManualImport | null, onPicked: (fileName: string) => void) {
  const [uploaded, setUploaded] = useState<{ fileId: string | null; fileName: string } | null>(failed);
  const upload = useUpload({ kind: 'temporary', id: useMe().id }, ({ url, name }) =>
    setUploaded({ fileId: fileIdOf(url), fileName: name }),
  );

  // Any file may be picked: systems disagree about Markdown's type, and the server names what a wrong file is.
  async function pick() {
    const [file] = await pickDocuments({ most: scopeLimits.temporary.most });
    if (!file) return;
    setUploaded(null);
    upload.start([file]);
    onPicked(file.name);
  }

  const refused = failed?.failure && failed.fileId === uploaded?.fileId ? failed.failure : null;
  return { uploaded, upload, pick, refusal: refused && describeError(sentRefusal.parse(refused)) };
}
