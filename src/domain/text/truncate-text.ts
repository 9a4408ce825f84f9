/** Returns `text` on one line, cut at a word boundary and ended with an ellipsis when longer than `maxLength`. */
export function truncateText(text: string, maxLength: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line.length <= maxLength) return line;
  return `${line.slice(0, maxLength + 1).replace(/[,;:.]? \S*$/, '')}…`;
}
