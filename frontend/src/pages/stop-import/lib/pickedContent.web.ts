export async function uploadOf(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
