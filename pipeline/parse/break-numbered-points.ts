const NUMBERED_POINT_PATTERN = /(?<=[,:;.]) (?=(\d+)\. [A-Z])/g;

/**
 * Starts a paragraph at each point of a run-in list ("…: 1. That… 2. That…"). Only a list that counts up from 1
 * qualifies, which rules out verse numbers. The length, and so every offset, is unchanged.
 */
export function breakNumberedPoints(text: string): string {
  const numbers = [...text.matchAll(NUMBERED_POINT_PATTERN)].map((match) => Number(match[1]));
  const isList = numbers.length > 1 && numbers.every((number, index) => number === index + 1);
  return isList ? text.replace(NUMBERED_POINT_PATTERN, '\n') : text;
}
