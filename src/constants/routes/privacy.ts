export type PrivacyRoutes = Record<never, undefined>;
