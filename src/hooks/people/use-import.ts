import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE } from '@domain/common/fields';
import { describeProblem, WHOLE_FILE } from '@domain/people/import/problems';
import { IMPORT_BYTES_MAX, type ImportPreview } from '@domain/people/import/records';

import { importSource, runningImportSource } from '@/api-client/people';
import { Problem } from '@/lib/errors';
import { runCommand } from '@/services/commands';
import { pickDocuments } from '@/services/files/pick';
import { localFiles } from '@/services/local-files';
import { confirm } from '@/stores/confirm';

import { useMe } from '../auth/use-me';
import { useLiveDoc, useLiveList } from '../data/use-live';

const TIME_LIMIT = 5 * MINUTE;

/** A multiple of three, so that the pieces' base64 can be joined. */
const PIECE = 3 * 8192;

async function readAsBase64(uri: string): Promise<string> {
  const { size, read } = await localFiles.open(uri);
  const pieces = [];
  for (let offset = 0; offset < size; offset += PIECE) {
    pieces.push(btoa(String.fromCharCode(...(await read(offset, Math.min(PIECE, size - offset))))));
  }
  return pieces.join('');
}

interface Chosen {
  importId: string;
  name: string;
  file: string;
  preview: ImportPreview;
}

/** Choosing a file, its preview, and confirming it. */
export function useImport() {
  const { t } = useTranslation();
  const { locale } = useMe();
  const [chosen, setChosen] = useState<Chosen>();
  return {
    chosen,
    discard: () => setChosen(undefined),
    async choose() {
      // Any type: phones and Windows report a CSV under half a dozen names, and the server goes by the content.
      const [picked] = await pickDocuments({ most: IMPORT_BYTES_MAX });
      if (!picked) return;
      const file = await readAsBase64(picked.uri);
      const preview = await runCommand('people.previewImport', { file }, TIME_LIMIT);
      const [first] = preview.problems;
      if (first?.row === WHOLE_FILE) throw new Problem(describeProblem(first, locale));
      setChosen({ importId: randomUUID(), name: picked.name, file, preview });
    },
    /** Resolves to whether it began. Only a person can tell whether the letters that had to be assumed are right. */
    async start({ importId, file, preview: { namesToCheck } }: Chosen) {
      const question = {
        title: t('people.import.checkNames.title'),
        message: [t('people.import.checkNames.cause'), '', ...namesToCheck].join('\n'),
        action: t('people.import.checkNames.action'),
      };
      if (namesToCheck.length > 0 && !(await confirm(question))) return false;
      await runCommand('people.startImport', { importId, file }, TIME_LIMIT);
      return true;
    },
  };
}

export const useImportProgress = (importId: string) => useLiveDoc(importSource(importId));

export const useRunningImport = () => useLiveList(runningImportSource()).data?.[0];

export function useImportSteps(): string[] {
  const { t } = useTranslation();
  return [t('people.import.steps.file'), t('people.import.steps.preview'), t('people.import.steps.run')];
}
