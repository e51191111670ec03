export const wordImport = {};
