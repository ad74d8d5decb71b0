// expo-linking would replace the app's own page, and the run view with it.
export async function openLink(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener,noreferrer');
}
