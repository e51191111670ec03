export type LearningRoutes = Record<never, undefined>;
