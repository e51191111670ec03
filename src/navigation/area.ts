import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import { hasAccess, type Access, type Role } from '@domain/people/roles';

import type { Shortcut } from '@/components/home/shortcuts';
import type { Glyph } from '@/components/ui/icon';
import type { RouteProps, Routes, TabProps, Tabs } from '@/constants/routes';
import type { OutboxKind } from '@/services/outbox/kind';

interface Gated {
  access: Access;
}

interface Destination<Name, Props> extends Gated {
  name: Name;
  /** Its address, such as `news/:postId`. */
  path: string;
  /** For the browser's tab, and a tab's label. */
  title: ParseKeys;
  component: ComponentType<Props>;
}

export type ScreenEntry = { [Name in keyof Routes]: Destination<Name, RouteProps<Name>> }[keyof Routes] & {
  /** The tab that it belongs to: lit in the rail, and lying beneath it when a link opens it. Home by default. */
  tab?: keyof Tabs;
};

export type TabEntry = { [Name in keyof Tabs]: Destination<Name, TabProps<Name>> }[keyof Tabs] & {
  icon: Glyph;
  /** A hook for the number on the tab. */
  useBadge?: () => number | string;
};

/** What one area adds to the app. */
export interface AppArea {
  tab?: TabEntry;
  screens?: ScreenEntry[];
  /** Its cards on Home. */
  widgets?: (Gated & { component: ComponentType })[];
  /** Its rows under "Manage" on Home. */
  shortcuts?: (Gated & Shortcut)[];
  /** Hooks that run for as long as someone is signed in, such as keeping a mirror current. */
  background?: (Gated & { useWork: () => unknown })[];
  /** Its kinds of queued writes. */
  outbox?: OutboxKind[];
}

export const allowed = <T extends Gated>(entries: T[], roles: readonly Role[]) =>
  entries.filter(({ access }) => hasAccess(roles, access));
