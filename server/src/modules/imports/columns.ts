/** The header of each column, in the order of an export. */
export const columnHeaders = {
  category: 'category',
  title: 'title',
  message: 'message',
  version: 'version',
  type: 'type',
  url: 'url',
  recipientTitle: 'recipient title',
  guideText: 'guide text',
  language: 'language',
  /** Separates items that have the same category and title. */
  duplicateNumber: 'duplicate number',
} as const;

export type Column = keyof typeof columnHeaders;
export type RowValues = Record<Column, string>;

export const columns = Object.keys(columnHeaders) as Column[];
export const emptyValues = Object.fromEntries(columns.map(column => [column, ''])) as RowValues;

/** Other names that sheets use, in the languages of the recipient's page. */
const SYNONYMS: Partial<Record<Column, string>> = {
  category:
    'categoryname categories folder group section topic stage categoria carpeta tema pasta categorie dossier kategorie ordner',
  title: 'name scriptname scripttitle subject titulo nombre nome titre nom titel',
  message:
    'messages script text body content reply response mensaje guion texto mensagem texte nachricht',
  version: 'versionname versionlabel variant versao',
  type: 'tipo typ',
  url: 'link enlace lien',
  guideText: 'guidebody',
  language: 'idioma langue sprache',
};

const MAX_HEADER_LENGTH = 100;

/** Drops case, accents, spaces and punctuation, so that `Título *` and `titulo` are equal. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\p{M}\p{P}\p{S}\p{Cf}]/gu, '');
}

const columnsByKeyword = new Map(
  columns.flatMap(column =>
    [normalizeKeyword(columnHeaders[column]), ...(SYNONYMS[column]?.split(' ') ?? [])].map(
      keyword => [keyword, column] as const,
    ),
  ),
);

/** The column that `cell` names, and the keyword by which it does. */
export function parseHeaderCell(cell: unknown): {column: Column; keyword: string} | undefined {
  if (typeof cell !== 'string' || cell.length > MAX_HEADER_LENGTH) {
    return undefined;
  }
  // "Version (optional)" names its column too.
  const fullKeyword = normalizeKeyword(cell.replace(/\(.*\)/, ''));
  const keyword = fullKeyword.replace(/\d+$/, '');
  const column = columnsByKeyword.get(keyword);
  if (keyword === fullKeyword) {
    return column && {column, keyword};
  }
  // "Message 2" and "Version 2" each hold one of an item's messages.
  return column === 'message' || column === 'version' ? {column: 'message', keyword} : undefined;
}
