import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { reconnectDatabase } from '@/api-client/firebase';
import { isOnline } from '@/stores/connection';

const reconnect = () => reconnectDatabase().catch(console.warn);

/** Reports whether the phone has a network, now and at each change. */
export function watchNetwork(report: (hasNetwork: boolean) => void): void {
  // NetInfo's own reachability check would call Google. Firestore's connection tells us more.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let before: NetInfoState | undefined;
  NetInfo.addEventListener((now) => {
    const has = now.isConnected !== false;
    // Only in a browser does Firestore notice by itself that the network is back, or is another one.
    if (has && before && (before.isConnected === false || before.type !== now.type)) void reconnect();
    before = now;
    report(has);
  });

  // In the background, iOS reports no change of network, and Firestore's pauses between tries grow to a minute.
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    void NetInfo.refresh();
    if (!isOnline()) void reconnect();
  });
}
