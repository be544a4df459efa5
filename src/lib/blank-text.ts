export function isBlankText(text: string): boolean {
  return text.trim() === '';
}
