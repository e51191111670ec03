import '@/lib/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/templates/crash-boundary';
import { ConfirmHost } from '@/components/ui/confirm-host';
import { ToastHost } from '@/components/ui/toast-host';
import { useSystemLook } from '@/hooks/ui/use-system-look';
import { queryClient } from '@/lib/query-client';
import { SchemeContext, useChosenScheme } from '@/lib/theme';

/** What every screen needs around it. */
export function App({ children }: { children: ReactNode }) {
  const scheme = useChosenScheme();
  useSystemLook(scheme);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <SchemeContext value={scheme}>
          <CrashBoundary>{children}</CrashBoundary>
          <ConfirmHost />
          <ToastHost />
        </SchemeContext>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
