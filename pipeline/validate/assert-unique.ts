import { ContentError, type SourceLocation } from '../content-error';

/** Throws at the second item with the same key. `keyName` says what the key is: "locator". */
export function assertUnique<Item extends { location: SourceLocation }>(
  items: Item[],
  keyName: string,
  getKey: (item: Item) => string,
): void {
  const keys = new Set<string>();
  for (const item of items) {
    const key = getKey(item);
    if (keys.has(key)) throw new ContentError(`Duplicate ${keyName} "${key}"`, item.location);
    keys.add(key);
  }
}

/** Throws when the list `values`, which is at `location`, repeats a value. */
export function assertUniqueValues(values: string[], valueName: string, location: SourceLocation): void {
  const items = values.map((value) => ({ value, location }));
  assertUnique(items, valueName, (item) => item.value);
}
