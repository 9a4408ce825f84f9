/** Replaces the space before each number with a no-break space, so that no line starts with the number. */
export function bindNumbers(text: string): string {
  return text.replace(/ (?=\d)/g, '\u00A0');
}
