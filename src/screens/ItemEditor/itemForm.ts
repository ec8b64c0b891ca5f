import {array, object, string} from 'yup';
import type {LocalFile} from '../../platform/files';
import type {Item, ItemType, VersionInput} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import type {ItemTextValues} from '../../services/unsavedText/unsavedText.slice';
import type {PictureChoice} from '../../services/uploads/pictureJobs';
import {createRequiredTextSchema, createTextSchema} from '../../utils/validation';

/** A script's own title is often private, such as an objection. */
const SCRIPT_RECIPIENT_TITLE = 'A message for you';

export interface ItemFormValues extends ItemTextValues {
  /** Newly chosen files, which upload after the item is saved. */
  file: LocalFile | null;
  thumbnail: LocalFile | null;
  removesThumbnail: boolean;
  /** An image's pictures in their new order, or null if they are unchanged. */
  pictures: PictureChoice[] | null;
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

export const unchangedFiles = {
  file: null,
  thumbnail: null,
  removesThumbnail: false,
  pictures: null,
};

/** A version whose default label differs from those of `otherVersions`. */
export function createEmptyVersion(otherVersions: VersionInput[] = []): VersionInput {
  const usedLabels = new Set(otherVersions.map(({label}) => label));
  let versionNumber = otherVersions.length + 1;
  while (usedLabels.has(`Version ${versionNumber}`)) {
    versionNumber += 1;
  }
  return {label: `Version ${versionNumber}`, body: ''};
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
    versions: [createEmptyVersion()],
    buttons: null,
    ...unchangedFiles,
  };
}

/** An earlier import could store a line break in a title, which its one-line field would hide. */
function joinLines(text: string): string {
  return text.replace(/[\r\n]+/g, ' ');
}

export function convertToFormValues(item: Item): ItemFormValues {
  return {
    categoryId: item.categoryId,
    type: item.type,
    title: joinLines(item.title),
    recipientTitle: joinLines(item.recipientTitle ?? ''),
    url: item.url ?? '',
    guideBody: item.guideBody ?? '',
    followUpItemId: item.followUpItemId,
    versions: item.versions,
    buttons: item.buttons ?? null,
    ...unchangedFiles,
  };
}

export function getTextValues(values: ItemFormValues): ItemTextValues {
  const {categoryId, type, title, recipientTitle, url, guideBody, followUpItemId} = values;
  const {versions, buttons} = values;
  return {
    categoryId,
    type,
    title,
    recipientTitle,
    url,
    guideBody,
    followUpItemId,
    versions,
    buttons,
  };
}

/** `values` without the file choices that saving `savedValues` has handed to the uploads. */
export function removeSavedFiles(
  values: ItemFormValues,
  savedValues: ItemFormValues,
): ItemFormValues {
  return {
    ...values,
    file: values.file === savedValues.file ? null : values.file,
    thumbnail: values.thumbnail === savedValues.thumbnail ? null : values.thumbnail,
    pictures: values.pictures === savedValues.pictures ? null : values.pictures,
    removesThumbnail: values.removesThumbnail && !savedValues.removesThumbnail,
  };
}

/** The typed text that only an item of `type` saves. */
function getTypeText({guideBody, url}: ItemFormValues, type: ItemType): string {
  const textsByType: Partial<Record<ItemType, string>> = {guide: guideBody, link: url};
  return textsByType[type]?.trim() ?? '';
}

/** Text whose field `type` hides becomes a message, until the type is changed back. */
function listVersionsForType(values: ItemFormValues, type: ItemType): VersionInput[] {
  const versions = values.versions.filter(
    ({body}) => body.trim() && body !== getTypeText(values, type),
  );
  const hiddenText = type === values.type ? '' : getTypeText(values, values.type);
  return hiddenText ? [...versions, {...createEmptyVersion(versions), body: hiddenText}] : versions;
}

/** Applies the defaults of `type` to a new item, and keeps everything that was typed. */
export function changeItemType(values: ItemFormValues, type: ItemType): ItemFormValues {
  const isScript = type === 'script';
  const writtenVersions = listVersionsForType(values, type);
  const hasDefaultTitle = ['', SCRIPT_RECIPIENT_TITLE].includes(values.recipientTitle);
  const defaultTitle = isScript ? SCRIPT_RECIPIENT_TITLE : '';
  return {
    ...values,
    type,
    file: type === values.type ? values.file : null,
    pictures: type === values.type ? values.pictures : null,
    recipientTitle: hasDefaultTitle ? defaultTitle : values.recipientTitle,
    versions: isScript && writtenVersions.length === 0 ? [createEmptyVersion()] : writtenVersions,
  };
}
