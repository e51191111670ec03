export async function addManuals(): Promise<void> {}
