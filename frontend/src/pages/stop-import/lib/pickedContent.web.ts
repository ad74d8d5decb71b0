export async function bytesOf(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export async function uploadOf(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
