import type { PushGateway } from './gateway';

/** Browser push would need a vendor's service. In a browser, the bell and mail do its job. */
export const devicePushGateway: PushGateway = {
  requestPermission: async () => 'unavailable',
  getToken: async () => null,
  onMessage: () => () => undefined,
};
