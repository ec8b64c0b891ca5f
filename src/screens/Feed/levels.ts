/** Stretches or shrinks `levels` to `count` values, each the mean of the levels that it covers. */
export function resampleLevels(levels: number[], count: number): number[] {
  return Array.from({length: count}, (_, index) => {
    const start = Math.floor((index * levels.length) / count);
    const end = Math.max(start + 1, Math.floor(((index + 1) * levels.length) / count));
    return levels.slice(start, end).reduce((sum, level) => sum + level, 0) / (end - start);
  });
}
