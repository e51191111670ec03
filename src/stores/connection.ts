import { create } from 'zustand';

interface Connection {
  /** What the operating system says. */
  hasNetwork: boolean;
  /** Whether Firestore answers: one bar of reception is a network too. */
  serverAnswers: boolean;
}

export const useConnection = create<Connection>(() => ({ hasNetwork: true, serverAnswers: true }));

export const isOnline = ({ hasNetwork, serverAnswers } = useConnection.getState()) =>
  hasNetwork && serverAnswers;

export const useOnline = () => useConnection(isOnline);

/** Calls back each time the connection returns. */
export const onReconnect = (listener: () => void) =>
  useConnection.subscribe((now, before) => {
    if (isOnline(now) && !isOnline(before)) listener();
  });
