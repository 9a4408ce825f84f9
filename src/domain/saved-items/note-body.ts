export const MAX_NOTE_LENGTH = 10_000;

const NOTE_SEPARATOR = '\n\n— Imported —\n\n';

/** Counts code points, so that an emoji is not counted as its two UTF-16 units. */
export function countCharacters(body: string): number {
  return body.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, ' ').length;
}

export function isWithinNoteLimit(body: string): boolean {
  return countCharacters(body) <= MAX_NOTE_LENGTH;
}

export function isBlank(body: string): boolean {
  return body.trim() === '';
}

/** Appends `addition` under a separator, unless `body` contains it, line endings and outer white space aside. */
export function mergeNoteBodies(body: string, addition: string): string {
  const normalizeText = (text: string) => text.replace(/\r\n/g, '\n').trim();
  return normalizeText(body).includes(normalizeText(addition)) ? body : body + NOTE_SEPARATOR + addition;
}
