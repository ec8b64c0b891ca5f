/** "1,200". */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** "1 item", "1,200 items". */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? noun : pluralNoun}`;
}

/** The first letters of the first and last word of `name`. A note in brackets is not a word. */
export function getInitials(name: string): string {
  const words = name.replace(/[([].*?(?:[)\]]|$)/g, ' ').split(/\s+/);
  const letters = words.flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  const initials = letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters[0];
  return (initials ?? name.match(/[^\s\p{P}]/u)?.[0] ?? '').toUpperCase();
}

/** The length that the server compares with a limit: the code points of the trimmed `text`. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** The trimmed `text`, cut to `maxLength` code points. It never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text.trim()).slice(0, maxLength).join('');
}

/** "120 of 2,000 characters". */
export function formatCharacterCount(text: string, maxLength: number): string {
  return `${formatNumber(countCharacters(text))} of ${formatNumber(maxLength)} characters`;
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}
