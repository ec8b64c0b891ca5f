/** Rounds to the nearest, except that only none reads 0 and only all reads 100. */
export function calculatePercent(partCount: number, totalCount: number): number {
  if (partCount === 0) {
    return 0;
  }
  if (partCount >= totalCount) {
    return 100;
  }
  return Math.min(99, Math.max(1, Math.round((partCount / totalCount) * 100)));
}
