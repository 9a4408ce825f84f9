/** Returns "1 verse" or "4,909 verses". */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Groups the digits of an integer. `toLocaleString` would load locale data, which delays the screen that calls it. */
export function formatNumber(integer: number): string {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}
