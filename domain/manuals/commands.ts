export const manualsCommands = {};

export type ManualsRefusal = never;
