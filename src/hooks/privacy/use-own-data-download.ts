import { useState } from 'react';

import { MINUTE } from '@domain/common/fields';

import { runCommand } from '@/services/commands';
import { downloadFile } from '@/services/files/download';

/** As long as the server may take. */
const TIME_LIMIT = 9 * MINUTE;

export function useOwnDataDownload() {
  const [phase, setPhase] = useState<'gathering' | 'receiving' | null>(null);

  async function download() {
    setPhase('gathering');
    const { url } = await runCommand('privacy.export', {}, TIME_LIMIT);
    setPhase('receiving');
    await downloadFile(url);
  }

  return { phase, download: () => download().finally(() => setPhase(null)) };
}
