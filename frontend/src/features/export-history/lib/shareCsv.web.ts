const DOWNLOAD_GRACE_MS = 60_000;

export async function shareCsv(
  fileName: string,
  writeAll: (append: (text: string) => void) => Promise<void>
): Promise<void> {
  const pieces: Blob[] = [];
  await writeAll((text) => pieces.push(new Blob([text])));
  const href = URL.createObjectURL(new Blob(pieces, { type: 'text/csv' }));
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}
