import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { MINUTE } from '@domain/common/fields';
import { Refusal } from '@domain/refusal';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5 * MINUTE,
      gcTime: 10 * MINUTE,
      retry: (failures, error) => failures < 2 && !(error instanceof Refusal),
    },
  },
});

// Listeners keep unchanged rows identical themselves; comparing by position would undo that when a row is inserted.
queryClient.setQueryDefaults(['live'], { structuralSharing: false, staleTime: Infinity });

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
