export type TicketsRoutes = Record<never, undefined>;
