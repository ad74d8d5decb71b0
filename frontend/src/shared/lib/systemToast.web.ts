export function showSystemToast(): boolean {
  return false;
}
