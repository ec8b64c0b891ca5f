import {sql, type SQL, type SQLWrapper} from 'drizzle-orm';

/**
 * `text` without case, accents or typographic apostrophes. The ICU collation makes `lower`
 * independent of the database's locale.
 */
export function buildSearchKey(text: SQL): SQL {
  const lowerCase = sql`lower(normalize(${text}, NFD) collate "und-x-icu")`;
  const unaccented = sql`regexp_replace(${lowerCase}, '[\\u0300-\\u036f]', '', 'g')`;
  const expanded = sql`replace(replace(replace(${unaccented}, 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe')`;
  return sql`translate(${expanded}, 'łøđıς’‘', 'lodiσ''''')`;
}

/** Whether `searchKey` contains `text`. `strpos`, unlike `like`, gives `%` and `_` no meaning. */
export function containsSearchText(searchKey: SQLWrapper, text: string): SQL {
  return sql`strpos(${searchKey}, ${buildSearchKey(sql`${text}::text`)}) > 0`;
}
