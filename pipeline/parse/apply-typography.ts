/** Curls quotation marks and puts en dashes in number ranges. The length, and so every offset, is unchanged. */
export function applyTypography(text: string): string {
  return text
    .replace(/(?<=^|[\s([—]'?)"(?=\S)/g, '“')
    .replace(/(?<=^|[\s([—“])'(?=\S)/g, '‘')
    .replaceAll('"', '”')
    .replaceAll("'", '’')
    .replace(/(?<=\d)-(?=\d)/g, '–');
}
