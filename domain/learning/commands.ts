export const learningCommands = {};

export type LearningRefusal = never;
