export { BookIndexScreen } from './book-index-screen';
export { ChapterIndexScreen } from './chapter-index-screen';
export { RankedVerseRow } from './ranked-verse-row';
export { ScriptureIndexLink } from './scripture-index-link';
export { ScriptureIndexScreen } from './scripture-index-screen';
export { TranslationToggle } from './translation-toggle';
export { VerseDetailScreen } from './verse-detail-screen';
export { VerseText } from './verse-text';
