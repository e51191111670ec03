import { registerRootComponent } from 'expo';

import { connect } from '@/api-client/firebase';
import { readSettings, type RawSettings } from '@/lib/settings';
import { RootNavigator } from '@/navigation/root-navigator';
import { MissingSettingsScreen } from '@/screens/auth/missing-settings-screen';
import { followConnection } from '@/services/connection';
import type { PushGateway } from '@/services/push/gateway';
import { startSession } from '@/services/session';

import { App } from './app';

/** Starts Branchline with what an entry point hands in. */
export function startApp({
  settings,
  pushGateway,
}: {
  settings: RawSettings;
  pushGateway: PushGateway;
}): void {
  const read = readSettings(settings);
  if (read.settings) {
    connect(read.settings);
    followConnection();
    startSession();
  }
  registerRootComponent(() => (
    <App>
      {read.settings ? (
        <RootNavigator pushGateway={pushGateway} />
      ) : (
        <MissingSettingsScreen names={read.missing} />
      )}
    </App>
  ));
}
