import NetInfo from '@react-native-community/netinfo';

import { reconnectDatabase } from '@/api-client/firebase';

/** Reports whether the phone has a network, now and at each change. */
export function watchNetwork(report: (hasNetwork: boolean) => void): void {
  // NetInfo's own reachability check would call Google. Firestore's connection tells us more.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let had = true;
  NetInfo.addEventListener(({ isConnected }) => {
    const has = isConnected !== false;
    // Only in a browser does Firestore notice by itself that the network is back.
    if (has && !had) reconnectDatabase().catch(console.warn);
    report((had = has));
  });
}
