import {
  getFocusedRouteNameFromRoute,
  type NavigationAction,
  type Router,
  type StackNavigationState,
} from '@react-navigation/native';

import type { Routes } from '@/constants/routes';

import { tabOf } from './destinations';

type State = StackNavigationState<Routes>;
type StackRouter<Action extends NavigationAction> = Router<State, Action>;
type Move = NavigationAction & { payload?: { name?: string; params?: { screen?: string } } };

/** After a step of one, the browser's Back closes a screen or undoes a change of tab. After more, it restores what was there. */
const LEAP = 2;

/** On a wide screen, these give way to a pane of their tab. */
const PANES: (string | undefined)[] = ['Conversation', 'Ticket'] satisfies (keyof Routes)[];

/**
 * A browser follows the length of `history`: it adds an entry when that grows and goes back when it shrinks. Closing
 * screens to reach a tab must not count as going back, or Back would skip those places and soon leave the app.
 */
function stepsOf({ type, payload }: Move, before: State, after: State): number {
  const steps = after.routes.length - before.routes.length;
  const [beneath = 'Home', ...screens] = before.routes.map(getFocusedRouteNameFromRoute);
  if (steps > 0)
    return screens.length > 0 && PANES.includes(payload?.name) && tabOf(payload?.name) !== beneath
      ? LEAP
      : steps;
  if (payload?.name !== 'Tabs') return steps;
  if (type === 'NAVIGATE') return LEAP;
  return (payload.params?.screen ?? beneath) === beneath ? steps : 0;
}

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
      const { type, payload } = action as Move;
      const toTabs = type === 'NAVIGATE' && payload?.name === 'Tabs';
      const next = original.getStateForAction(
        state,
        toTabs ? { ...action, payload: { ...payload, pop: true } } : action,
        options,
      );
      if (next?.stale !== false || type === 'RESET' || next.routes.length === state.routes.length)
        return next;
      const length = (state.history ?? state.routes).length + stepsOf(action, state, next);
      return { ...next, history: Array(length).fill(null) };
    },
  };
}
