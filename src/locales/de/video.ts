import type { video as english } from '../en/video';

const howTo = 'Exportieren Sie das Video als MP4 mit H.264 und AAC-Ton, etwa mit „Fast 720p30“ in HandBrake.';

export const video: typeof english = {
  name: 'Video',
  upload: 'Video hochladen',
  replace: 'Video ersetzen',
  limits: 'MP4 oder MOV mit H.264, bis zu {{limit}} MB.',
  offline: 'Video braucht eine Verbindung',
  failed: 'Das Video ließ sich nicht abspielen',
  refusals: {
    container: `Das ist keine MP4- oder MOV-Datei. ${howTo}`,
    noPicture: `Diese Datei enthält kein Bild. ${howTo}`,
    picture: `Dieses Video ist als {{codec}} kodiert, was nicht jedes Handy abspielen kann. ${howTo}`,
    profile: `Farbtiefe oder Auflösung dieses Videos können Handys nicht abspielen. ${howTo}`,
    sound: `Der Ton ist als {{codec}} kodiert, was nicht jedes Handy abspielen kann. ${howTo}`,
    tooDense:
      'Dieses Video hat zum Streamen zu viele Daten zwischen seinen Keyframes. Exportieren Sie es mit einem Keyframe alle 2 Sekunden und höchstens 20 Mbit/s.',
    damaged: `Dieses Video ist beschädigt oder unvollständig. ${howTo}`,
  },
};
