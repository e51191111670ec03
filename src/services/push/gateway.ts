import type { PushMessage } from '@domain/notifications/inbox';

/** `unavailable` is a normal state: a browser, or a phone build without a push service. */
export type PushPermission = 'granted' | 'denied' | 'unavailable';

export interface ReceivedPush extends PushMessage {
  /** True if the person tapped it, false if it arrived while the app was open. */
  opened: boolean;
}

/** The device's side of push. An entry point hands one in. */
export interface PushGateway {
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string | null>;
  /** Returns the way to stop listening. */
  onMessage(listener: (push: ReceivedPush) => void): () => void;
}
