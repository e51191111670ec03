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
import { useTheme } from '@/lib/theme';

/** What every screen needs around it. */
export function App({ children }: { children: ReactNode }) {
  const { scheme } = useTheme();
  useSystemLook();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <CrashBoundary>{children}</CrashBoundary>
        <ConfirmHost />
        <ToastHost />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
