import { useIsFocused } from '@react-navigation/native';
import { VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
import { StyleSheet } from 'react-native';

import { useStreamPlayer } from '@/hooks/video/use-stream-player';
import { followPlayback, type PlaybackEvents } from '@/services/playback';

interface Props extends PlaybackEvents {
  address: string;
  /** Where to start, in seconds. It is kept current, so that a view that replaces this one carries on. */
  positionRef: RefObject<number>;
  onFailed: () => void;
}

export function StreamView({ address, positionRef, onPlayed, onStop, onFailed }: Props) {
  const view = useRef<VideoView>(null);
  const player = useStreamPlayer(address, view, onFailed);

  const played = useEffectEvent((from: number, to: number) => onPlayed?.(from, to));
  const stopped = useEffectEvent(() => onStop?.());
  const failed = useEffectEvent(onFailed);
  // A layout effect ends before expo-video releases the player.
  useLayoutEffect(
    () =>
      followPlayback(player, {
        startAt: positionRef.current,
        onPosition: (seconds) => (positionRef.current = seconds),
        onPlayed: (from, to) => played(from, to),
        onStop: () => stopped(),
        onFailed: () => failed(),
      }),
    [player, positionRef],
  );

  const inFront = useIsFocused();
  useEffect(() => {
    if (!inFront) player.pause();
  }, [inFront, player]);

  return (
    <VideoView
      ref={view}
      player={player}
      contentFit="contain"
      crossOrigin="anonymous"
      fullscreenOptions={{ enable: true }}
      playsInline
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { position: 'absolute', width: '100%', height: '100%' } });
