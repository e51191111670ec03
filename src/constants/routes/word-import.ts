export type WordImportRoutes = Record<never, undefined>;
