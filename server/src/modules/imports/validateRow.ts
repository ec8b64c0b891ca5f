import {itemTypes} from '../../itemTypes.ts';
import {normalizePlaceholders} from '../../placeholders.ts';
import {normalizeItemPlaceholders} from '../library/itemPlaceholders.ts';
import {getEditableColumns} from '../library/items.ts';
import {
  categoryInputSchema,
  itemTypeSchema,
  newItemSchema,
  type ItemInput,
} from '../library/schemas.ts';
import {normalizeKeyword, type RowValues} from './columns.ts';
import type {ImportItem} from './schemas.ts';

/** A script's title is often private, such as "It costs too much". */
const DEFAULT_SCRIPT_RECIPIENT_TITLE = 'A message for you';
/** `newItemSchema` requires a category ID, and the category may not exist yet. */
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export type ItemFields = Pick<
  ImportItem,
  'type' | 'title' | 'recipientTitle' | 'url' | 'guideBody'
>;

interface ValidRow {
  fields: ItemFields;
  /** Undefined for a guide or link without a message. */
  body: string | undefined;
}

export function normalizeMessage(message: string): string {
  return normalizePlaceholders(message);
}

function inferType({type, guideText, url}: RowValues): string {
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
    return type === 'script' ? DEFAULT_SCRIPT_RECIPIENT_TITLE : null;
  }
  return recipientTitle === title ? null : recipientTitle;
}

/** Applies the item editor's rules to one row. Returns the row's content, or the problem with it. */
export function validateRow(values: RowValues): ValidRow | {problem: string} {
  const type = inferType(values);
  const category = categoryInputSchema.safeParse({name: values.category});
  const problem = category.error?.issues[0]?.message ?? findTypeProblem(type, values);
  if (problem) {
    return {problem};
  }
  const item = newItemSchema.safeParse({
    categoryId: NIL_UUID,
    type,
    title: values.title,
    recipientTitle: values.recipientTitle,
    url: values.url,
    guideBody: values.guideText,
    versions: values.message
      ? [{label: values.version || 'Version', body: normalizeMessage(values.message)}]
      : [],
  });
  if (!item.success) {
    return {problem: item.error.issues.map(issue => issue.message).join(' ')};
  }
  const {title, url, guideBody} = getEditableColumns(normalizeItemPlaceholders(item.data, []));
  return {
    fields: {
      type: item.data.type,
      title,
      url,
      guideBody,
      recipientTitle: getRecipientTitle(item.data),
    },
    body: item.data.versions[0]?.body,
  };
}
