import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';

import type { Routes } from '@/constants/routes';

import { tabOf } from './destinations';

type StackRouter<Action extends NavigationAction> = Router<StackNavigationState<Routes>, Action>;

/** Keeps exactly one set of tabs, at the bottom of the stack, however a link arrives. */
export function tabsAtBottom<Action extends NavigationAction>(
  original: StackRouter<Action>,
): Partial<StackRouter<Action>> {
  return {
    // A screen that a link opened gets its tab beneath it, so that Back has somewhere to go.
    getRehydratedState(partial, options) {
      const state = original.getRehydratedState(partial, options);
      const bottom = state.routes[0]?.name;
      if (bottom === 'Tabs' || !options.routeNames.includes('Tabs')) return state;
      const tabs = {
        key: `Tabs-${state.key}`,
        name: 'Tabs',
        params: { screen: tabOf(bottom) ?? 'Home' },
      } as const;
      return { ...state, index: state.index + 1, routes: [tabs, ...state.routes] };
    },
    getStateForAction(state, action, options) {
      const { type, payload } = action as NavigationAction & { payload?: { name?: string } };
      const toTabs = type === 'NAVIGATE' && payload?.name === 'Tabs';
      return original.getStateForAction(
        state,
        toTabs ? { ...action, payload: { ...payload, pop: true } } : action,
        options,
      );
    },
  };
}
