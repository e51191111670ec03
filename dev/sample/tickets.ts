export async function addTickets(): Promise<void> {}
