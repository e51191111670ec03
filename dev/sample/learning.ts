export async function addLearning(): Promise<void> {}
