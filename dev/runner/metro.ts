import { join } from 'node:path';

import { offlineExpo } from '../../scripts/expo-env';
import { ports } from '../emulator-env';
import { LOOPBACK } from '../ports';
import { startService } from './processes';

/** Starts Expo's dev server. It counts as ready once the web bundle is built, so that the first visit is quick. */
export function startMetro(folder: string, host: string | undefined): Promise<void> {
  const origin = `http://${LOOPBACK}:${ports.app}`;
  return startService({
    name: 'The app’s dev server',
    command: process.execPath,
    // Expo listens on "localhost", which could otherwise mean IPv6 alone.
    args: [
      '--dns-result-order=ipv4first',
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--localhost',
      '--port',
      `${ports.app}`,
    ],
    env: {
      ...offlineExpo,
      // CI would turn reloading off.
      CI: undefined,
      // One bundle, or the first tap on a tab would wait for a second build.
      EXPO_NO_METRO_LAZY: '1',
      BROWSER: 'none',
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    log: join(folder, 'app.log'),
    async isReady() {
      const script = /<script src="([^"]+)"/.exec(await (await fetch(origin)).text())?.[1];
      return !!script && (await (await fetch(origin + script)).text()).length > 0;
    },
  });
}
