import '../emulator-env';

import { createFunctions } from '@server/create-functions';

import { localServices } from '../services';

module.exports = createFunctions(() => localServices());
