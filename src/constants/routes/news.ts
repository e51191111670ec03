export type NewsRoutes = Record<never, undefined>;
