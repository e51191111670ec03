import { fetchFile } from '@/api-client/files';

import { requireOnline } from '../connection';
import { saveFile } from '../save-file';
import { loadFileInfo } from './cache';

/** Hands an uploaded file to the person, under its original name. */
export async function downloadFile(url: string): Promise<void> {
  requireOnline();
  const info = await loadFileInfo(url);
  await saveFile({ name: info.name, type: info.type, content: await fetchFile(info) });
}
