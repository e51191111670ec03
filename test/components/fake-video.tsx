import { useState } from 'react';
import { View } from 'react-native';

/** The players that screens have made, newest last. A test sets a player's fields and calls its `emit`. */
export const players = [];

export function createPlayer(source) {
  const listeners = new Set();
  const player = {
    source,
    status: 'loading',
    playing: false,
    currentTime: 0,
    playbackRate: 1,
    pause: jest.fn(),
    addListener(event, listener) {
      const entry = { event, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit: (name, payload) => listeners.forEach(({ event, listener }) => event === name && listener(payload)),
  };
  players.push(player);
  return player;
}

export const useVideoPlayer = (source) => useState(() => createPlayer(source))[0];

export const VideoView = () => <View testID="video" />;
