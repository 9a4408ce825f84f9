import { createWordSet } from '../text/words';

/** Numeric, archaic and irregular forms, listed under the modern word whose search term they share. */
const FORMS_BY_WORD: Record<string, string> = {
  first: '1st',
  second: '2nd',
  third: '3rd',
  fourth: '4th',
  fifth: '5th',
  sixth: '6th',
  seventh: '7th',
  eighth: '8th',
  ninth: '9th',
  ten: '10',
  tenth: '10th',
  are: 'art',
  baptize: 'baptism baptisms',
  begin: 'began begun',
  believe: 'believest',
  bind: 'bindest bound',
  break: 'broke broken',
  bring: 'brought',
  brother: 'brethren',
  buy: 'bought',
  call: 'callest',
  can: 'canst',
  child: 'children childrens',
  choose: 'chose chosen',
  church: 'kirk kirks',
  come: 'came',
  did: 'didst',
  die: 'dies died dieth dying',
  do: 'does doth doeth dost doest',
  eat: 'ate eaten',
  faithful: 'faithfully faithfulness',
  fall: 'fell fallen',
  forbid: 'forbade forbidden',
  forgive: 'forgave forgiven',
  free: 'freed freeth',
  give: 'gave gavest given',
  go: 'goes goeth went gone',
  had: 'hadst',
  hate: 'hatest',
  have: 'has hath hast',
  hear: 'heard',
  keep: 'kept',
  know: 'knew known knowest',
  lawful: 'lawfully',
  lie: 'lies lied lieth lying',
  lose: 'lost',
  make: 'made makest',
  man: 'men mens',
  may: 'mayest',
  mean: 'meant',
  ought: 'oughtest',
  pay: 'paid',
  persevere: 'perseverance',
  rise: 'rose risen',
  say: 'said saith sayest',
  see: 'seeth seen',
  send: 'sent',
  shall: 'shalt',
  should: 'shouldest',
  sit: 'sat',
  speak: 'spake spoke spoken speakest',
  spirit: 'ghost',
  swear: 'swore sworn',
  take: 'took taken takest',
  teach: 'taught',
  to: 'unto',
  until: 'till',
  whatever: 'whatsoever',
  whenever: 'whensoever',
  where: 'whence',
  while: 'whilst',
  whoever: 'whosoever',
  why: 'wherefore',
  wife: 'wives',
  will: 'wilt',
  woman: 'women womens',
  write: 'wrote written',
  you: 'thou thee ye',
  your: 'thy thine',
  yourself: 'thyself',
};

export const BASE_WORDS: ReadonlyMap<string, string> = new Map(
  Object.entries(FORMS_BY_WORD).flatMap(([word, forms]) => forms.split(' ').map((form) => [form, word] as const)),
);

/** Words that the stemmer would merge with an unrelated one, such as "providence" with "provide". */
export const UNSTEMMED_WORDS =
  createWordSet(`being communion faithful generation his holiness humanity lawful news one ordination
  ordinary providence this universe was witness`);

/** Pairs of words, separated by a space or a hyphen, that are searched as one word. */
export const JOINED_WORDS: ReadonlyMap<string, string> = new Map([
  ['can not', 'cannot'],
  ['co equal', 'coequal'],
  ['co essential', 'coessential'],
  ['co eternal', 'coeternal'],
  ['every one', 'everyone'],
  ['for ever', 'forever'],
  ['for evermore', 'forevermore'],
  ['had to', 'must'],
  ['has to', 'must'],
  ['have to', 'must'],
  ['pre eminence', 'preeminence'],
]);

/** Words that count within a phrase, but do not select passages on their own. */
export const STOP_WORDS =
  createWordSet(`a about also am an and any are as at be been but by can could did do ever for from
  had have he her him his how i if in into is it its may me my of on or our really shall she should so some than that the
  their them then there these they this those to upon us was we were what when where which who whom whose why with
  would you your`);
