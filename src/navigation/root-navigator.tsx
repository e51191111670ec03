import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Ground } from '@/components/templates/page';
import type { Routes } from '@/constants/routes';
import { MeContext } from '@/hooks/auth/use-me';
import { useTheme } from '@/lib/theme';
import { EnteringScreen } from '@/screens/auth/entering-screen';
import type { PushGateway } from '@/services/push/gateway';
import { useSession } from '@/stores/session';

import { Background } from './background';
import { linking, stateAfterSignIn } from './linking';
import { RootStack } from './root-stack';

const screens = <RootStack />;

function Navigation({ pushGateway }: { pushGateway: PushGateway }) {
  const { scheme, colors } = useTheme();
  const user = useSession((session) => session.user);
  const container = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);
  // Every navigator is drawn again when this changes.
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
    }),
    [scheme, colors],
  );

  const userId = user?.id;
  const shownTo = useRef(userId);
  useEffect(() => {
    if (!ready) return;
    if (userId && userId !== shownTo.current) container.resetRoot(stateAfterSignIn());
    shownTo.current = userId;
  }, [container, ready, userId]);

  return (
    <MeContext value={user}>
      <NavigationContainer
        ref={container}
        linking={linking}
        onReady={() => setReady(true)}
        theme={theme}
        documentTitle={{ formatter: (options) => [options?.title, 'Branchline'].filter(Boolean).join(' · ') }}
      >
        {screens}
        {user && ready && <Background pushGateway={pushGateway} />}
      </NavigationContainer>
    </MeContext>
  );
}

export function RootNavigator({ pushGateway }: { pushGateway: PushGateway }) {
  const phase = useSession((session) => session.phase);
  return (
    <Ground>
      {phase !== 'starting' && (
        <View style={phase === 'entering' ? styles.hidden : styles.fill}>
          <Navigation pushGateway={pushGateway} />
        </View>
      )}
      {phase === 'entering' && <EnteringScreen />}
    </Ground>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
