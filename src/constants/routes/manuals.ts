import type { VersionKey } from '@domain/manuals/manual';

export type ManualsRoutes = {
  /** `section` is the anchor to open at, and `find` the search terms to highlight. */
  Manual: { manualId: string; section?: string; find?: string };
  ManualCategories: undefined;
  ManualDrafts: undefined;
  ManualHistory: { manualId: string };
  ManualVersion: { manualId: string; version: string };
  /** It has a `version` only if its first draft was released while the form was still open. */
  NewManual: { version?: string } | undefined;
  ManualEditor: { manualId: string; version: string };
};

export const versionParams = ({ manualId, version }: VersionKey) => ({ manualId, version: String(version) });
