import type { Device, PushMessage } from '@domain/notifications/inbox';

interface PushDelivery {
  device: Device;
  /** The inbox entry that this push announces. A sender can use it as the collapse key. */
  entryId: string;
  message: PushMessage;
}

/** Carries pushes to devices. The operator hands one in; without it, only the inbox is written. */
export interface PushSender {
  /** Resolves to the tokens that no longer exist, whose devices are then forgotten. */
  send(deliveries: PushDelivery[]): Promise<{ deadTokens: string[] }>;
}
