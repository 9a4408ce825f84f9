import { formatReference, type ScriptureReference } from './reference';
import { getVerseText, type Translation, type Verse } from './verse';

/** Returns `verses` and their citation as plain text. A verse from the other translation is labelled. */
export function formatVersesText(reference: ScriptureReference, verses: Verse[], translation: Translation): string {
  const lines = verses.map((verse) => {
    const verseText = getVerseText(verse, translation);
    const number = verses.length > 1 ? `${verse.verse} ` : '';
    const fallbackLabel = verseText.translation === translation ? '' : ` (${verseText.translation})`;
    return number + verseText.text + fallbackLabel;
  });
  const hasTranslation = verses.some((verse) => getVerseText(verse, translation).translation === translation);
  return `${lines.join('\n')}\n\n— ${formatReference(reference)}${hasTranslation ? ` (${translation})` : ''}`;
}
