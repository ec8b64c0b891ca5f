import {sql, type SQL} from 'drizzle-orm';

/**
 * `text` without case, accents, typographic apostrophes or repeated spaces. The ICU collation
 * makes `lower` independent of the database's locale.
 */
export function buildSearchKey(text: SQL): SQL {
  const lowerCase = sql`lower(normalize(${text}, NFD) collate "und-x-icu")`;
  const unaccented = sql`regexp_replace(${lowerCase}, '[\\u0300-\\u036f]', '', 'g')`;
  const expanded = sql`replace(replace(replace(${unaccented}, 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe')`;
  const folded = sql`translate(${expanded}, 'łøđıς’‘', 'lodiσ''''')`;
  return sql`regexp_replace(${folded}, '\\s+', ' ', 'g')`;
}
