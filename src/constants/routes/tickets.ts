export type TicketsRoutes = {
  NewTicket: undefined;
  Ticket: { ticketId: string };
};
