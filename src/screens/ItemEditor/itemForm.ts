import {array, object, string} from 'yup';
import type {Item, ItemType, VersionInput} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import {createRequiredTextSchema, createTextSchema} from '../../utils/validation';

export interface ItemFormValues {
  categoryId: string;
  type: ItemType;
  title: string;
  recipientTitle: string;
  url: string;
  guideBody: string;
  followUpItemId: string | null;
  versions: VersionInput[];
}

export const itemFormSchema = object({
  categoryId: string().required('Choose a category.'),
  title: createRequiredTextSchema('The title', limits.titleLength),
  recipientTitle: createTextSchema('The title for recipients', limits.titleLength),
  versions: array(
    object({
      label: createRequiredTextSchema('The version name', limits.versionLabelLength),
      body: createRequiredTextSchema('The message', limits.versionBodyLength),
    }),
  ),
});

export function createEmptyVersion(index: number): VersionInput {
  return {label: `Version ${index + 1}`, body: ''};
}

export function createNewItemValues(categoryId: string): ItemFormValues {
  return {
    categoryId,
    type: 'script',
    title: '',
    // A script's own title is often private, such as an objection.
    recipientTitle: 'A message for you',
    url: '',
    guideBody: '',
    followUpItemId: null,
    versions: [createEmptyVersion(0)],
  };
}

export function convertToFormValues(item: Item): ItemFormValues {
  return {
    categoryId: item.categoryId,
    type: item.type,
    title: item.title,
    recipientTitle: item.recipientTitle ?? '',
    url: item.url ?? '',
    guideBody: item.guideBody ?? '',
    followUpItemId: item.followUpItemId,
    versions: item.versions,
  };
}
