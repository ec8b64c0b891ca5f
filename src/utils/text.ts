/** "1 item", "1,200 items". */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? noun : pluralNoun}`;
}

/** The first letters of the first and last word of `name`. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]?.toUpperCase() ?? '');
  return letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('');
}
