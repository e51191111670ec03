export async function addNews(): Promise<void> {}
