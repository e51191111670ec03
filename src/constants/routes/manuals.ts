export type ManualsRoutes = {
  /** `section` is the place in the document to open at. */
  Manual: { manualId: string; section?: string };
  ManualCategory: { categoryId: string };
  ManualCategories: undefined;
  ManualDrafts: undefined;
  ManualHistory: { manualId: string };
  ManualVersion: { manualId: string; version: string };
  NewManual: { categoryId?: string } | undefined;
  ManualEditor: { manualId: string; version: string };
};
