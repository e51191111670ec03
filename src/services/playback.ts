import type { VideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { wasPlayed, type PlayerSample } from '@domain/files/video';

const SAMPLE_SECONDS = 0.25;

export interface PlaybackEvents {
  /** The seconds from `from` to `to` were really played, not skipped. It comes a few times a second, without gaps. */
  onPlayed?: (from: number, to: number) => void;
  /** Playing has paused or ended, or the player was closed: a good moment to save. */
  onStop?: () => void;
}

interface Follower extends Required<PlaybackEvents> {
  startAt: number;
  onPosition: (seconds: number) => void;
  onFailed: () => void;
}

/** Takes a player to its start and reports what it does. Returns the way to stop. */
export function followPlayback(player: VideoPlayer, { startAt, ...tell }: Follower): () => void {
  let last: PlayerSample | undefined;

  function sample(playing = player.playing) {
    if (!last) return;
    const now = { at: performance.now(), position: player.currentTime, playing, rate: player.playbackRate };
    if (wasPlayed(last, now)) tell.onPlayed(last.position, now.position);
    if (now.position !== last.position) tell.onPosition(now.position);
    if (last.playing && !playing) tell.onStop();
    last = now;
  }

  function followStatus({ status }: Pick<VideoPlayer, 'status'>) {
    if (status === 'error') tell.onFailed();
    if (status !== 'readyToPlay' || last) return;
    if (startAt > 0) player.currentTime = startAt;
    last = { at: performance.now(), position: startAt, playing: player.playing, rate: player.playbackRate };
  }

  const subscriptions = [
    player.addListener('statusChange', followStatus),
    player.addListener('playingChange', ({ isPlaying }) => sample(isPlaying)),
    player.addListener('playToEnd', () => sample(false)),
    player.addListener('timeUpdate', () => sample()),
  ];
  followStatus(player);
  // The player's own time updates pause with it on iOS, and never end in a browser.
  const timer = setInterval(() => sample(), SAMPLE_SECONDS * 1000);
  // On Android, full screen is an activity of its own, and the app's timers stand still behind it.
  if (Platform.OS === 'android') player.timeUpdateEventInterval = SAMPLE_SECONDS;

  return () => {
    clearInterval(timer);
    for (const subscription of subscriptions) subscription.remove();
    if (last?.playing) tell.onStop();
  };
}
