const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Characters that Unicode decomposition leaves unchanged, with their plain spelling. */
const foldedCharacters = new Map(
  Object.entries({ł: 'l', ø: 'o', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe', ı: 'i', '’': "'"}),
);

/** Names that differ only in case, accents or spacing have the same key. */
export function getRecipientKey(recipientName: string): string {
  const lowerCaseName = recipientName.toLowerCase().normalize('NFD').replace(COMBINING_ACCENTS, '');
  return Array.from(lowerCaseName, character => foldedCharacters.get(character) ?? character)
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}
