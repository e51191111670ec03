export type ManualsRoutes = Record<never, undefined>;
