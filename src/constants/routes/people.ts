export type PeopleRoutes = Record<never, undefined>;
