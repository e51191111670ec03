export type TicketsRoutes = {
  NewTicket: { draft?: string } | undefined;
  Ticket: { ticketId: string };
};
