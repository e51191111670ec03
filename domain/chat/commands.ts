export const chatCommands = {};

export type ChatRefusal = never;
