export async function restoreSession() {}
