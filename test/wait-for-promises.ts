/** Resolves once every pending microtask has run. */
export function waitForPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
