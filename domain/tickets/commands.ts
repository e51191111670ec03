export const ticketsCommands = {};

export type TicketsRefusal = never;
