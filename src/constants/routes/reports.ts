export type ReportsRoutes = Record<never, undefined>;
