export async function addChat(): Promise<void> {}
