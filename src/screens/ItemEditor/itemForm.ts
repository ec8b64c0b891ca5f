import {array, object, string} from 'yup';
import type {LocalFile} from '../../platform/files';
import type {Item, ItemType, VersionInput} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import {createRequiredTextSchema, createTextSchema} from '../../utils/validation';

/** A script's own title is often private, such as an objection. */
const SCRIPT_RECIPIENT_TITLE = 'A message for you';

export interface ItemFormValues {
  categoryId: string;
  type: ItemType;
  title: string;
  recipientTitle: string;
  url: string;
  guideBody: string;
  followUpItemId: string | null;
  versions: VersionInput[];
  /** Newly chosen files, which upload after the item is saved. */
  file: LocalFile | null;
  thumbnail: LocalFile | null;
  removesThumbnail: boolean;
}

export const itemFormSchema = object({
  categoryId: string().required('Choose a category.'),
  title: createRequiredTextSchema('The title', limits.titleLength),
  recipientTitle: createTextSchema('The title for recipients', limits.titleLength),
  url: string().when('type', {
    is: 'link',
    then: () => createRequiredTextSchema('The link', limits.urlLength),
  }),
  guideBody: string().when('type', {
    is: 'guide',
    then: () => createRequiredTextSchema('The guide', limits.guideBodyLength),
  }),
  versions: array(
    object({
      label: createRequiredTextSchema('The version name', limits.versionLabelLength),
      body: createRequiredTextSchema('The message', limits.versionBodyLength),
    }),
  ),
});

const unchangedFiles = {file: null, thumbnail: null, removesThumbnail: false};

export function createEmptyVersion(index: number): VersionInput {
  return {label: `Version ${index + 1}`, body: ''};
}

export function createNewItemValues(categoryId: string): ItemFormValues {
  return {
    categoryId,
    type: 'script',
    title: '',
    recipientTitle: SCRIPT_RECIPIENT_TITLE,
    url: '',
    guideBody: '',
    followUpItemId: null,
    versions: [createEmptyVersion(0)],
    ...unchangedFiles,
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
    ...unchangedFiles,
  };
}

/** Applies the defaults of `type` to a new item, and keeps everything that was typed. */
export function changeItemType(values: ItemFormValues, type: ItemType): ItemFormValues {
  const isScript = type === 'script';
  const writtenVersions = values.versions.filter(({body}) => body.trim());
  const hasDefaultTitle = ['', SCRIPT_RECIPIENT_TITLE].includes(values.recipientTitle);
  const defaultTitle = isScript ? SCRIPT_RECIPIENT_TITLE : '';
  return {
    ...values,
    type,
    file: type === values.type ? values.file : null,
    recipientTitle: hasDefaultTitle ? defaultTitle : values.recipientTitle,
    versions: isScript && writtenVersions.length === 0 ? [createEmptyVersion(0)] : writtenVersions,
  };
}
