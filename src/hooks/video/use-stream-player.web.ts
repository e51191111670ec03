import { useVideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent } from 'react';

import type { useStreamPlayer as onPhones } from './use-stream-player';

const playsHls = document.createElement('video').canPlayType('application/vnd.apple.mpegurl') !== '';

/** In a browser that cannot play HLS by itself, hls.js feeds the same video element. */
export const useStreamPlayer: typeof onPhones = (uri, view, onFailed) => {
  const fail = useEffectEvent(onFailed);
  useEffect(() => {
    if (playsHls) return;
    const video: HTMLVideoElement = view.current?.nativeRef.current;
    const attached = import('hls.js')
      .then(({ default: Hls }) => {
        const hls = new Hls();
        hls.on(Hls.Events.ERROR, (_, { fatal }) => fatal && fail());
        hls.loadSource(uri);
        hls.attachMedia(video);
        return hls;
      })
      .catch(() => fail());
    return () => void attached.then((hls) => hls?.destroy());
  }, [uri, view]);
  return useVideoPlayer(playsHls ? uri : null);
};
