export const privacyCommands = {};

export type PrivacyRefusal = never;
