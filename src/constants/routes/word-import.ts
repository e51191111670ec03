export type WordImportRoutes = {
  ManualImport: undefined;
};
