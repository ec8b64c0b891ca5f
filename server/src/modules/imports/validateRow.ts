import {itemTypes} from '../../itemTypes.ts';
import {languages, type Language} from '../../languages.ts';
import {
  DEFAULT_RECIPIENT_TITLE,
  listPlaceholderProblems,
  normalizeItemPlaceholders,
} from '../library/itemPlaceholders.ts';
import {
  categoryInputSchema,
  itemTypeSchema,
  newItemSchema,
  type ItemInput,
} from '../library/schemas.ts';
import type {FieldDefinition} from '../memberFields/templates.ts';
import {emptyValues, normalizeKeyword, type RowValues} from './columns.ts';
import type {ImportItem} from './schemas.ts';

/** `newItemSchema` requires a category ID, and the category may not exist yet. */
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** By code, English name and own name: `es`, `spanish` and `espanol`. */
const languagesByKeyword = new Map(
  languages.flatMap(language => {
    const names = ['en', language].map(locale =>
      new Intl.DisplayNames(locale, {type: 'language'}).of(language),
    );
    return [language, ...names].map(name => [normalizeKeyword(name ?? ''), language] as const);
  }),
);

export interface VersionText {
  /** Empty if the row does not name its version. */
  label: string;
  body: string;
  language?: Language;
}

interface ValidRow {
  fields: Pick<ImportItem, 'type' | 'title' | 'recipientTitle' | 'url' | 'guideBody'>;
  /** Undefined for a guide or link without a message. */
  version: VersionText | undefined;
}

export function inferType({type, guideText, url}: RowValues): string {
  if (type) {
    return normalizeKeyword(type);
  }
  if (guideText) {
    return 'guide';
  }
  return url ? 'link' : 'script';
}

function findTypeProblem(type: string, values: RowValues): string | undefined {
  const itemType = itemTypeSchema.safeParse(type).data;
  if (!itemType) {
    return 'The type must be script, guide or link.';
  }
  const {noun, hasFiles} = itemTypes[itemType];
  if (hasFiles) {
    return `This ${noun} needs its file. Add it in the Library and upload the file there.`;
  }
  if (type === 'script' && !values.message) {
    return 'The message is required.';
  }
  if (type !== 'link' && values.url) {
    return `A ${type} can't have a url. Change the type to link, or move the address into the message.`;
  }
  return type !== 'guide' && values.guideText
    ? `A ${type} can't have guide text. Change the type to guide, or empty that cell.`
    : undefined;
}

function getRecipientTitle({type, title, recipientTitle}: ItemInput): string | null {
  if (!recipientTitle) {
    return type === 'script' ? DEFAULT_RECIPIENT_TITLE : null;
  }
  return recipientTitle === title ? null : recipientTitle;
}

/** Applies the item editor's rules to one row. Returns the row's content, or the problem with it. */
export function validateRow(
  values: RowValues,
  fields: FieldDefinition[],
): ValidRow | {problem: string} {
  const type = inferType(values);
  const category = categoryInputSchema.safeParse({name: values.category});
  const problem = category.error?.issues[0]?.message ?? findTypeProblem(type, values);
  if (problem) {
    return {problem};
  }
  const language = languagesByKeyword.get(normalizeKeyword(values.language));
  if (values.language && !language) {
    return {problem: `The language must be one of ${languages.join(', ')}.`};
  }
  const parsedItem = newItemSchema.safeParse({
    categoryId: NIL_UUID,
    type,
    title: values.title,
    recipientTitle: values.recipientTitle,
    url: values.url,
    guideBody: values.guideText,
    versions: values.message ? [{label: values.version || 'Version', body: values.message}] : [],
  });
  if (!parsedItem.success) {
    return {problem: parsedItem.error.issues.map(issue => issue.message).join(' ')};
  }
  const recipientTitle = getRecipientTitle(parsedItem.data);
  const item = normalizeItemPlaceholders({...parsedItem.data, recipientTitle}, fields);
  const [placeholderProblem] = listPlaceholderProblems(item, fields);
  if (placeholderProblem) {
    return {problem: placeholderProblem.message};
  }
  const {title, url = null, guideBody = null, versions} = item;
  return {
    fields: {type: item.type, title, recipientTitle: item.recipientTitle, url, guideBody},
    version: versions[0] && {label: values.version, body: versions[0].body, language},
  };
}

/** Validates only the version of a row whose item is in the library. */
export function validateAddedVersion(
  {message, version, language}: RowValues,
  fields: FieldDefinition[],
): Pick<ValidRow, 'version'> | {problem: string} {
  return validateRow(
    {...emptyValues, category: 'Any', title: 'Any', message, version, language},
    fields,
  );
}
