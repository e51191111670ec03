import '../emulator-env';

import { onRequest } from 'firebase-functions/https';

import { createFunctions } from '@server/create-functions';

import { localServices } from '../services';

const functions = createFunctions(() => localServices());

module.exports = {
  ...functions,
  // The emulator never fires a scheduled function, so `npm run dev` calls this instead.
  sweepNow: onRequest({ timeoutSeconds: 540 }, async (_, response) => {
    const event = { scheduleTime: new Date().toISOString() };
    await Promise.all([functions.punctualSweep.run(event), functions.sweep.run(event)]);
    response.end();
  }),
};
