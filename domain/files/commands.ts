export const filesCommands = {};

export type FilesRefusal = never;
