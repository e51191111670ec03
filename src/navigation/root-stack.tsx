import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { hasAccess } from '@domain/people/roles';

import { CrashBoundary } from '@/components/templates/crash-boundary';
import { MeContext } from '@/hooks/auth/use-me';
import { useReducedMotion } from '@/hooks/ui/use-reduced-motion';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { UnavailableScreen } from '@/screens/home/unavailable-screen';
import type { Routes } from '@/constants/routes';

import { screens } from './destinations';
import { Frame } from './frame';
import { lazyScreen } from './lazy-screen';
import { tabsAtBottom } from './stack-router';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<Routes>();

const ForgotPasswordScreen = lazyScreen('ForgotPasswordScreen');
const InviteScreen = lazyScreen('InviteScreen');
const ResetPasswordScreen = lazyScreen('ResetPasswordScreen');

export function RootStack() {
  const { t } = useTranslation();
  const me = use(MeContext);
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation }}
      UNSTABLE_router={tabsAtBottom}
      layout={({ state, navigation, children }) => (
        <Frame state={state} navigation={navigation}>
          {children}
        </Frame>
      )}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
    >
      {me ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {screens.map(({ name, title, access, component }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={hasAccess(me.roles, access) ? (component as ComponentType) : UnavailableScreen}
              options={{ title: t(title) }}
            />
          ))}
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: t('auth.signIn.action') }} />
          <Stack.Screen
            name="ForgotPassword"
            component={ForgotPasswordScreen}
            options={{ title: t('auth.forgot.title') }}
          />
        </>
      )}
      <Stack.Screen name="Invite" component={InviteScreen} options={{ title: t('auth.invite.title') }} />
      <Stack.Screen
        name="ResetPassword"
        component={ResetPasswordScreen}
        options={{ title: t('auth.reset.title') }}
      />
    </Stack.Navigator>
  );
}
