export type VideoRefusal =
  'container' | 'noPicture' | 'picture' | 'profile' | 'sound' | 'tooDense' | 'damaged';

/** What a player showed at one moment. `at` is in milliseconds of a steady clock, `position` in seconds of video. */
export interface PlayerSample {
  at: number;
  position: number;
  playing: boolean;
  rate: number;
}

/** Seconds by which a player's reports may run ahead of the clock. */
const SLACK = 0.5;

/** Whether the video between two samples was played: it moved forward, and no further than the time in between allows. */
export function wasPlayed(before: PlayerSample, after: PlayerSample): boolean {
  if (!before.playing && !after.playing) return false;
  const elapsed = before.playing ? (after.at - before.at) / 1000 : 0;
  const moved = after.position - before.position;
  return moved > 0 && moved <= (elapsed + SLACK) * Math.max(before.rate, after.rate);
}
