import type { Passage } from '../../src/domain/library/passage';
import { capitalizeText } from '../../src/domain/text/capitalize-text';
import { formatCount } from '../../src/domain/text/format-count';
import type { DocumentEntry } from '../parse/parse-manifest';

type Numbering = Pick<DocumentEntry, 'units' | 'labelPrefix'>;

export function isRejectionLocator(locator: string): boolean {
  return /\.r\d+$/.test(locator);
}

/** Whether `locator` is a word, such as `preface`, instead of a number. */
export function isNamedLocator(locator: string): boolean {
  return /^[a-z]+$/.test(locator);
}

export function formatLocatorLabels(
  locator: string,
  { units, labelPrefix }: Numbering,
): Pick<Passage, 'number' | 'label' | 'longLabel'> {
  if (units.length === 0) return { number: '', label: '', longLabel: '' };
  if (isNamedLocator(locator)) {
    const name = capitalizeText(locator);
    return { number: name, label: name, longLabel: name };
  }

  // Joint heads are cited with a slash ("3/4.3"), and runs of verses with an en dash ("1–28").
  const number = locator.replace('-', locator.includes('.') ? '/' : '–').toUpperCase();
  const longLabel = number
    .split('.')
    .map((component, index) => {
      if (component.startsWith('R')) return `Rejection ${component.slice(1)}`;
      return `${units[index]}${/\D/.test(component) ? 's' : ''} ${component}`;
    })
    .join(' · ');
  return { number, label: labelPrefix ? `${labelPrefix} ${number}` : number, longLabel };
}

/** Returns the count of top-level units, "33 chapters", from the highest number in `locators`. */
export function formatSizeLabel(locators: string[], { units: [unit] }: Numbering): string | null {
  if (!unit) return null;
  const topLevelNumbers = locators.map((locator) => Number(/^(?:\d+-)?(\d+)/.exec(locator)?.[1] ?? 0));
  return formatCount(Math.max(...topLevelNumbers), unit.toLowerCase());
}
