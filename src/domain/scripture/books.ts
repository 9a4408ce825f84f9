export interface Book {
  /** USFM code, as used in verse ids. */
  code: string;
  osisCode: string;
  name: string;
}

/** The 66 books in canonical order. */
export const BOOKS: readonly Book[] = [
  { code: 'GEN', osisCode: 'Gen', name: 'Genesis' },
  { code: 'EXO', osisCode: 'Exod', name: 'Exodus' },
  { code: 'LEV', osisCode: 'Lev', name: 'Leviticus' },
  { code: 'NUM', osisCode: 'Num', name: 'Numbers' },
  { code: 'DEU', osisCode: 'Deut', name: 'Deuteronomy' },
  { code: 'JOS', osisCode: 'Josh', name: 'Joshua' },
  { code: 'JDG', osisCode: 'Judg', name: 'Judges' },
  { code: 'RUT', osisCode: 'Ruth', name: 'Ruth' },
  { code: '1SA', osisCode: '1Sam', name: '1 Samuel' },
  { code: '2SA', osisCode: '2Sam', name: '2 Samuel' },
  { code: '1KI', osisCode: '1Kgs', name: '1 Kings' },
  { code: '2KI', osisCode: '2Kgs', name: '2 Kings' },
  { code: '1CH', osisCode: '1Chr', name: '1 Chronicles' },
  { code: '2CH', osisCode: '2Chr', name: '2 Chronicles' },
  { code: 'EZR', osisCode: 'Ezra', name: 'Ezra' },
  { code: 'NEH', osisCode: 'Neh', name: 'Nehemiah' },
  { code: 'EST', osisCode: 'Esth', name: 'Esther' },
  { code: 'JOB', osisCode: 'Job', name: 'Job' },
  { code: 'PSA', osisCode: 'Ps', name: 'Psalms' },
  { code: 'PRO', osisCode: 'Prov', name: 'Proverbs' },
  { code: 'ECC', osisCode: 'Eccl', name: 'Ecclesiastes' },
  { code: 'SNG', osisCode: 'Song', name: 'Song of Solomon' },
  { code: 'ISA', osisCode: 'Isa', name: 'Isaiah' },
  { code: 'JER', osisCode: 'Jer', name: 'Jeremiah' },
  { code: 'LAM', osisCode: 'Lam', name: 'Lamentations' },
  { code: 'EZK', osisCode: 'Ezek', name: 'Ezekiel' },
  { code: 'DAN', osisCode: 'Dan', name: 'Daniel' },
  { code: 'HOS', osisCode: 'Hos', name: 'Hosea' },
  { code: 'JOL', osisCode: 'Joel', name: 'Joel' },
  { code: 'AMO', osisCode: 'Amos', name: 'Amos' },
  { code: 'OBA', osisCode: 'Obad', name: 'Obadiah' },
  { code: 'JON', osisCode: 'Jonah', name: 'Jonah' },
  { code: 'MIC', osisCode: 'Mic', name: 'Micah' },
  { code: 'NAM', osisCode: 'Nah', name: 'Nahum' },
  { code: 'HAB', osisCode: 'Hab', name: 'Habakkuk' },
  { code: 'ZEP', osisCode: 'Zeph', name: 'Zephaniah' },
  { code: 'HAG', osisCode: 'Hag', name: 'Haggai' },
  { code: 'ZEC', osisCode: 'Zech', name: 'Zechariah' },
  { code: 'MAL', osisCode: 'Mal', name: 'Malachi' },
  { code: 'MAT', osisCode: 'Matt', name: 'Matthew' },
  { code: 'MRK', osisCode: 'Mark', name: 'Mark' },
  { code: 'LUK', osisCode: 'Luke', name: 'Luke' },
  { code: 'JHN', osisCode: 'John', name: 'John' },
  { code: 'ACT', osisCode: 'Acts', name: 'Acts' },
  { code: 'ROM', osisCode: 'Rom', name: 'Romans' },
  { code: '1CO', osisCode: '1Cor', name: '1 Corinthians' },
  { code: '2CO', osisCode: '2Cor', name: '2 Corinthians' },
  { code: 'GAL', osisCode: 'Gal', name: 'Galatians' },
  { code: 'EPH', osisCode: 'Eph', name: 'Ephesians' },
  { code: 'PHP', osisCode: 'Phil', name: 'Philippians' },
  { code: 'COL', osisCode: 'Col', name: 'Colossians' },
  { code: '1TH', osisCode: '1Thess', name: '1 Thessalonians' },
  { code: '2TH', osisCode: '2Thess', name: '2 Thessalonians' },
  { code: '1TI', osisCode: '1Tim', name: '1 Timothy' },
  { code: '2TI', osisCode: '2Tim', name: '2 Timothy' },
  { code: 'TIT', osisCode: 'Titus', name: 'Titus' },
  { code: 'PHM', osisCode: 'Phlm', name: 'Philemon' },
  { code: 'HEB', osisCode: 'Heb', name: 'Hebrews' },
  { code: 'JAS', osisCode: 'Jas', name: 'James' },
  { code: '1PE', osisCode: '1Pet', name: '1 Peter' },
  { code: '2PE', osisCode: '2Pet', name: '2 Peter' },
  { code: '1JN', osisCode: '1John', name: '1 John' },
  { code: '2JN', osisCode: '2John', name: '2 John' },
  { code: '3JN', osisCode: '3John', name: '3 John' },
  { code: 'JUD', osisCode: 'Jude', name: 'Jude' },
  { code: 'REV', osisCode: 'Rev', name: 'Revelation' },
];

export const OLD_TESTAMENT_BOOK_COUNT = 39;

const BOOKS_BY_CODE = new Map(BOOKS.map((book) => [book.code, book]));
const BOOKS_BY_OSIS_CODE = new Map(BOOKS.map((book) => [book.osisCode, book]));

export function findBook(code: string): Book | undefined {
  return BOOKS_BY_CODE.get(code);
}

export function findBookByOsisCode(osisCode: string): Book | undefined {
  return BOOKS_BY_OSIS_CODE.get(osisCode);
}

export function getBook(code: string): Book {
  const book = findBook(code);
  if (!book) throw new Error(`Unknown book code "${code}"`);
  return book;
}
