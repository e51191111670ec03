import { launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';
import { t } from 'i18next';

import { scopeLimits } from '@domain/files/scope';
import { Refusal } from '@domain/refusal';

import { measured, type PickedFile } from './pick';

export async function pickVideo(): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['videos'],
    // An iPhone films in HEVC, which many other devices cannot play.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  }).catch(() => Promise.reject(new Refusal('video.refusals.container')));
  return Promise.all(
    (assets ?? []).map(({ uri, fileName }) =>
      measured({ uri, name: fileName ?? t('video.name'), image: false }, scopeLimits.course.most),
    ),
  );
}
