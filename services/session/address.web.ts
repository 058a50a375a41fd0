/** Read at launch, so that one export serves any backend or none. */
export async function findBackendUrl(): Promise<string | undefined> {
  const response = await fetch('/backend.json');
  const { url }: { url?: string } = await response.json();
  return url;
}
