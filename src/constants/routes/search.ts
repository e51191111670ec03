export type SearchRoutes = Record<never, undefined>;
