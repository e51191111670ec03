export type ChatRoutes = Record<never, undefined>;
