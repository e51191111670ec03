import { readFile } from 'node:fs/promises';

import type { Context } from '@server/core/context';
import { storeFile } from '@server/files/store';

/** Twenty seconds of captioned slides on washing hands, with a silent sound track, made for this project. */
export const SAMPLE_VIDEO = 'dev/sample/washing-hands.mp4';

/** Adds the sample video to a course's files, and returns what its lesson saves. */
export async function addSampleVideo(ctx: Context, courseId: string, uploaderId: string) {
  const { url, durationSec = 0 } = await storeFile(
    ctx,
    { scope: { kind: 'course', id: courseId }, name: 'Washing hands.mp4', uploaderId },
    await readFile(SAMPLE_VIDEO),
  );
  return { videoUrl: url, durationSec };
}
