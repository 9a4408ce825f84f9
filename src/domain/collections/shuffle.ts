/**
 * Returns `items` in random order. An item's chance of coming next is proportional to `getWeight`
 * (Efraimidis–Spirakis sampling). `getFraction` returns a number in [0, 1).
 */
export function shuffle<Item>(
  items: readonly Item[],
  getFraction: () => number,
  getWeight: (item: Item) => number = () => 1,
): Item[] {
  return items
    .map((item) => ({ item, sortKey: getFraction() ** (1 / getWeight(item)) }))
    .sort((left, right) => right.sortKey - left.sortKey)
    .map(({ item }) => item);
}
