/**
 * Returns `currentIds` in the order of `requestedIds`. Unknown IDs are ignored and omitted ones
 * go last, so that an order sent from a stale list loses nothing.
 */
export function mergeSortOrder(currentIds: string[], requestedIds: string[]): string[] {
  const existingIds = new Set(currentIds);
  return [...new Set([...requestedIds.filter(id => existingIds.has(id)), ...currentIds])];
}
