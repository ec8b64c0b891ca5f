-- Rewrites spellings such as [Name] and {{name}} in stored text, as saving an item now does.
CREATE FUNCTION pg_temp.rewrite_spellings(input text, spellings text, placeholder text) RETURNS text
LANGUAGE sql IMMUTABLE AS $$
  SELECT regexp_replace(
    input,
    format(
      '\{+%1$s\}+|\{*(?:\[{1,2}%1$s\]{1,2}(?![(\]])|<{1,2}%1$s>{1,2})\}*',
      '[ \u00A0]{0,3}(?:' || replace(spellings, '_', '[ \u00A0_-]') || ')[ \u00A0]{0,3}'
    ),
    placeholder,
    'gi'
  )
$$;
--> statement-breakpoint
CREATE FUNCTION pg_temp.normalize_placeholders(input text) RETURNS text
LANGUAGE sql IMMUTABLE AS $$
  SELECT pg_temp.rewrite_spellings(
    pg_temp.rewrite_spellings(
      input,
      '(?:(?:first|their|prospect|recipient|customer|client|contact|friend)_?)?name|fname|nombre|nome|pr(?:e|é|É)nom|vorname',
      '{first_name}'
    ),
    '(?:my|your|sender)_?name|(?:mi|tu)_nombre|(?:meu|seu)_nome',
    '{my_name}'
  )
$$;
--> statement-breakpoint
WITH changed_versions AS (
  UPDATE versions SET body = pg_temp.normalize_placeholders(body)
  WHERE body <> pg_temp.normalize_placeholders(body)
  RETURNING item_id
), changed_items AS (
  UPDATE items SET
    title = pg_temp.normalize_placeholders(title),
    recipient_title = pg_temp.normalize_placeholders(recipient_title),
    guide_body = pg_temp.normalize_placeholders(guide_body)
  WHERE concat_ws(E'\n', title, recipient_title, guide_body)
    <> pg_temp.normalize_placeholders(concat_ws(E'\n', title, recipient_title, guide_body))
  RETURNING id
)
-- A new revision makes the apps and keyboards fetch the library again.
UPDATE teams SET library_revision = library_revision + 1
WHERE id IN (
  SELECT team_id FROM items
  WHERE id IN (SELECT item_id FROM changed_versions UNION SELECT id FROM changed_items)
);
