/** Returns "1 verse" or "4,909 verses". */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singularNoun : pluralNoun}`;
}
