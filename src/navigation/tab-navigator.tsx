import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { CrashBoundary } from '@/components/templates/crash-boundary';
import { useMe } from '@/hooks/auth/use-me';
import { useKeyboardShown } from '@/hooks/ui/use-keyboard-shown';
import { useLayout } from '@/hooks/ui/use-layout';

import { allowed } from './area';
import { tabs } from './destinations';
import { TabBar } from './tab-links';
import { TabScene } from './tab-scene';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const { t } = useTranslation();
  const { roles } = useMe();
  const { wide } = useLayout();
  const typing = useKeyboardShown();
  return (
    <Tab.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <TabScene>
          <CrashBoundary>{children}</CrashBoundary>
        </TabScene>
      )}
      tabBar={({ state, navigation }) =>
        !wide && !typing && <TabBar current={state.routes[state.index]?.name} navigation={navigation} />
      }
    >
      {allowed(tabs, roles).map(({ name, title, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={{ title: t(title) }}
        />
      ))}
    </Tab.Navigator>
  );
}
