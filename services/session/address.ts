export async function findBackendUrl(): Promise<string | undefined> {
  return process.env.EXPO_PUBLIC_BACKEND_URL;
}
