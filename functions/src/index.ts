import { productionFunctions } from './production';

// Firebase deploys whatever this module exports. A `PushSender` is handed in here: see docs/deploy.md.
module.exports = productionFunctions();
