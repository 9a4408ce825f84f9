import type { ReadingListItem } from './saved-item';

// Positions increase strictly. A removal leaves its gap, which is how Undo finds the same position again.
// Each function that changes the order returns only the items to write.

export function sortReadingList(items: Iterable<ReadingListItem>): ReadingListItem[] {
  return [...items].sort((left, right) => left.position - right.position);
}

/** Positions `newItems` after `list`, in their given order. Passages that are already listed are left out. */
export function appendToReadingList(list: ReadingListItem[], newItems: ReadingListItem[]): ReadingListItem[] {
  const passageIds = new Set(list.map((item) => item.passageId));
  const unlistedItems: ReadingListItem[] = [];
  for (const item of newItems) {
    if (!passageIds.has(item.passageId)) unlistedItems.push(item);
    passageIds.add(item.passageId);
  }
  return makePositionsIncrease([...list, ...unlistedItems]).slice(list.length);
}

/** Returns each of `removedItems` to its position, ahead of any item that has taken that position since. */
export function restoreToReadingList(list: ReadingListItem[], removedItems: ReadingListItem[]): ReadingListItem[] {
  const passageIds = new Set(list.map((item) => item.passageId));
  const unlistedItems = removedItems.filter((item) => !passageIds.has(item.passageId));
  const unchangedItems = new Set(list);
  return makePositionsIncrease(sortReadingList([...unlistedItems, ...list])).filter(
    (item) => !unchangedItems.has(item),
  );
}

/** Moves the item of `passageId` to index `toIndex` of `list`. */
export function moveInReadingList(list: ReadingListItem[], passageId: string, toIndex: number): ReadingListItem[] {
  const reorderedItems = list.filter((item) => item.passageId !== passageId);
  reorderedItems.splice(Math.max(0, toIndex), 0, ...list.filter((item) => item.passageId === passageId));
  return reorderedItems.flatMap((item, index) => {
    const position = list[index]?.position ?? item.position;
    return position === item.position ? [] : [{ ...item, position }];
  });
}

function makePositionsIncrease(items: ReadingListItem[]): ReadingListItem[] {
  let lastPosition = -1;
  return items.map((item) => {
    lastPosition = Math.max(item.position, lastPosition + 1);
    return lastPosition === item.position ? item : { ...item, position: lastPosition };
  });
}
