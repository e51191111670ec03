import { useVideoPlayer, type VideoPlayer, type VideoView } from 'expo-video';
import type { RefObject } from 'react';

type UseStreamPlayer = (uri: string, view: RefObject<VideoView | null>, onFailed: () => void) => VideoPlayer;

/** A player for an HLS stream, which phones play by themselves. */
export const useStreamPlayer: UseStreamPlayer = (uri) => useVideoPlayer({ uri, contentType: 'hls' });
