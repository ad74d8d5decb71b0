/** React Native's FormData streams a file from its address. The server goes by the content, not the type. */
export async function uploadOf(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
