export const reportsCommands = {};

export type ReportsRefusal = never;
