import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };
const ENDS: Record<string, number> = { Home: 0, End: -1 };

/** What holds the controls of one choice together. */
const GROUPS: Partial<Record<Role, string>> = {
  tab: '[role=tablist]',
  radio: '[role=radiogroup], [role=dialog]',
  checkbox: '[role=group], [role=dialog]',
};

function moveInGroup(role: Role, event: KeyboardEvent<HTMLElement>): void {
  const { key, currentTarget } = event;
  const group = GROUPS[role] && currentTarget.closest(GROUPS[role]);
  if (!group || !(key in STEPS || key in ENDS)) return;
  event.preventDefault();
  const controls = [...group.querySelectorAll<HTMLElement>(`[role=${role}]:not([aria-disabled=true])`)];
  const next = controls.at(
    ENDS[key] ?? (controls.indexOf(currentTarget) + (STEPS[key] ?? 0)) % controls.length,
  );
  next?.focus();
  // A tab would load its view and a picker would close, so those wait for Enter or the space bar.
  if (group.role === 'radiogroup') next?.click();
}

/** The keys that a browser leaves to us: the space bar presses only buttons by itself, and Enter everything but links. */
export function controlKeys(role: Role, press: () => unknown): object | undefined {
  if (role === 'button') return;
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      if (event.target !== event.currentTarget || event.altKey || event.ctrlKey || event.metaKey) return;
      if (event.key !== (role === 'link' ? 'Enter' : ' ')) return moveInGroup(role, event);
      event.preventDefault();
      press();
    },
  };
}
