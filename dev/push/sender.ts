import { FieldPath, type Firestore } from 'firebase-admin/firestore';

import { won } from '@server/core/documents';
import type { PushSender } from '@server/notifications/push-sender';

/** Delivers a push by noting it on its inbox entry, under the device's token. The local gateway listens there. */
export function localPushSender(db: Firestore): PushSender {
  return {
    async send(deliveries) {
      const writer = db.bulkWriter();
      const writes = deliveries.map(({ entryId, device }) =>
        won(
          writer.update(
            db.collection('inbox').doc(entryId),
            new FieldPath('pushedAt', device.pushToken),
            Date.now(),
          ),
        ),
      );
      await Promise.all([...writes, writer.close()]);
      return { deadTokens: [] };
    },
  };
}
