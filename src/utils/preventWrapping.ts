/** Replaces spaces with no-break spaces, which keeps a phone number or a time on one line. */
export function preventWrapping(text: string): string {
  return text.replace(/ /g, '\u00A0');
}
