export const newsCommands = {};

export type NewsRefusal = never;
