import {z} from 'zod';
import {categoryIcon, itemStatus, itemType} from '../../db/schema/library.ts';
import {formatCount} from '../../format.ts';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateTimeSchema,
  idSchema,
  refuseLineBreaks,
} from '../../http/validation.ts';
import {limits} from '../../limits.ts';
import {normalizeUrlTemplate} from '../../linkUrl.ts';
import {getPlaceholderKey, normalizePlaceholders} from '../../placeholders.ts';
import {buttonSchema, itemButtonsSchema} from '../teamPages/schemas.ts';
import {languageSchema} from '../teams/schemas.ts';
import {getNameKey} from './nameKey.ts';

export const itemTypeSchema = z.enum(itemType.enumValues).meta({id: 'ItemType'});
const categoryIconSchema = z.enum(categoryIcon.enumValues).meta({id: 'CategoryIcon'});

export const categorySchema = z
  .object({id: z.uuid(), name: z.string(), icon: categoryIconSchema, sortIndex: z.int()})
  .meta({id: 'Category'});

const versionSchema = z
  .object({
    id: z.uuid(),
    label: z.string(),
    body: z.string(),
    language: languageSchema.optional().describe("Absent for the team's language"),
  })
  .meta({id: 'Version'});

const itemUploadSchema = z
  .object({
    id: z.uuid().describe('The last segment of the tus URL'),
    status: z.enum(['uploading', 'processing', 'failed']),
    errorMessage: z.string().nullable(),
  })
  .meta({id: 'ItemUpload'});

const pictureSchema = z
  .object({
    id: z.uuid(),
    width: z.int(),
    height: z.int(),
    path: z.string().describe('The largest file. Stable; `POST /media-urls` signs it'),
    thumbnailPath: z.string(),
  })
  .meta({id: 'Picture'});

export const itemSchema = z
  .object({
    id: z.uuid(),
    categoryId: z.uuid(),
    type: itemTypeSchema,
    status: z.enum(itemStatus.enumValues),
    title: z.string(),
    recipientTitle: z.string().nullable(),
    url: z.string().nullable(),
    guideBody: z.string().nullable(),
    durationSec: z.int().nullable(),
    pageCount: z.int().nullish().describe('Of a PDF, once its pages are prepared'),
    mediaPath: z.string().nullable().describe('Stable; `POST /media-urls` signs it'),
    thumbnailPath: z
      .string()
      .nullable()
      .describe("The leader's picture, or else the file's poster"),
    hasCustomThumbnail: z.boolean(),
    pictures: z.array(pictureSchema).describe('Those of an image, in order'),
    upload: z.union([itemUploadSchema, z.null()]).describe('The pending video or PDF upload'),
    followUpItemId: z.uuid().nullable(),
    buttons: z.array(buttonSchema).optional().describe("Absent if its page shows the team's"),
    isTeamOnly: z.boolean().describe('It cannot be shared, and is absent from the keyboards'),
    revision: z.int(),
    sortIndex: z.int(),
    updatedAt: dateTimeSchema,
    versions: z.array(versionSchema),
  })
  .meta({id: 'Item'});

export const librarySchema = z
  .object({etag: z.string(), categories: z.array(categorySchema), items: z.array(itemSchema)})
  .meta({id: 'Library'});

const itemPositionSchema = itemSchema
  .pick({id: true, categoryId: true, sortIndex: true})
  .meta({id: 'ItemPosition'});

export const libraryChangeSchema = z
  .object({
    previousEtag: z.string().describe('A client that holds another ETag refetches the library'),
    etag: z.string(),
    categories: z.array(categorySchema).optional().describe('All categories, if any changed'),
    items: z.array(itemSchema).describe('Added and edited items'),
    itemPositions: z.array(itemPositionSchema),
    deletedItemIds: z.array(z.uuid()),
  })
  .meta({id: 'LibraryChange'});

function createNameSchema(label: string, maxLength: number): z.ZodString {
  return refuseLineBreaks(label, createRequiredTextSchema(label, maxLength));
}

/** Text that may hold placeholders. Rewriting a spelling such as `[Name]` can lengthen it. */
function createTemplateSchema(label: string, maxLength: number): z.ZodString {
  return createTextSchema(label, maxLength)
    .overwrite(text => normalizePlaceholders(text))
    .refine(text => [...text].length <= maxLength, {
      error: `${label} can have at most ${formatCount(maxLength)} characters.`,
      when: payload => payload.issues.length === 0,
    });
}

function createTitleSchema(label: string): z.ZodString {
  return refuseLineBreaks(label, createTemplateSchema(label, limits.titleLength));
}

export const categoryInputSchema = z
  .object({
    name: createNameSchema('The category name', limits.categoryNameLength),
    icon: categoryIconSchema.optional(),
  })
  .meta({id: 'CategoryInput'});

export const newCategorySchema = categoryInputSchema
  .extend({id: idSchema.optional().describe('Makes a retry save over the same category')})
  .meta({id: 'NewCategory'});

export const sortOrderSchema = z
  .object({ids: z.array(idSchema).max(limits.itemsPerTeam)})
  .meta({id: 'SortOrder'});

const versionInputSchema = z
  .object({
    id: idSchema.optional().describe('Keeps an existing version and its results'),
    label: createNameSchema('The version name', limits.versionLabelLength),
    body: createTemplateSchema('The message', limits.versionBodyLength).min(
      1,
      'The message is required.',
    ),
    language: z
      .union([languageSchema, z.null()])
      .optional()
      .describe("Null for the team's. Absent keeps an existing version's"),
  })
  .meta({id: 'VersionInput'});

const itemFieldsSchema = z.object({
  categoryId: idSchema,
  type: itemTypeSchema,
  title: createTitleSchema('The title').min(1, 'The title is required.'),
  recipientTitle: createTitleSchema('The title for recipients').nullish(),
  url: createTextSchema('The link', limits.urlLength).nullish(),
  guideBody: createTemplateSchema('The guide', limits.guideBodyLength).nullish(),
  followUpItemId: idSchema.nullish(),
  buttons: itemButtonsSchema.nullish().describe("Null for the team's. Absent keeps the item's"),
  versions: z
    .array(versionInputSchema)
    .max(limits.versionsPerItem, `An item can have at most ${limits.versionsPerItem} versions.`)
    .default([]),
});

export type ItemInput = z.output<typeof itemFieldsSchema>;

function checkTypeRequirements(item: ItemInput, context: z.RefinementCtx): void {
  const addIssue = (field: string, message: string): void =>
    context.addIssue({code: 'custom', path: [field], message});
  if (item.type === 'script' && item.versions.length === 0) {
    addIssue('versions', 'A script needs at least one version.');
  }
  if (item.type === 'guide' && !item.guideBody) {
    addIssue('guideBody', 'A guide needs some text.');
  }
  if (item.type === 'link') {
    // Any bracketed name may be a member field's. The service checks the team's own.
    const fieldKeys = (item.url?.match(/[[{<][^\]}>]+/g) ?? []).map(getPlaceholderKey);
    const url = normalizeUrlTemplate(item.url ?? '', fieldKeys);
    if (!url) {
      addIssue('url', 'Enter a web address like example.com/page.');
    } else if (url.length > limits.urlLength && context.issues.length === 0) {
      // Encoding lengthens a URL, and the next save or import sends the stored form.
      addIssue(
        'url',
        `The link can have at most ${formatCount(limits.urlLength)} characters, and accents count as several.`,
      );
    }
  }
}

function checkVersionLabels({versions}: ItemInput, context: z.RefinementCtx): void {
  const keys = versions.map(version => getNameKey(version.label));
  const index = keys.findIndex((key, keyIndex) => keys.indexOf(key) < keyIndex);
  if (index >= 0) {
    const message = 'Another version has this name. Give each version its own.';
    context.addIssue({code: 'custom', path: ['versions', index, 'label'], message});
  }
}

export const newItemSchema = itemFieldsSchema
  .extend({id: idSchema.optional().describe('Makes a retry return the same item')})
  .superRefine(checkTypeRequirements)
  .superRefine(checkVersionLabels)
  .meta({id: 'NewItem'});

export const itemUpdateSchema = itemFieldsSchema
  .extend({revision: z.int32().describe('The revision that the editor opened')})
  .superRefine(checkTypeRequirements)
  .superRefine(checkVersionLabels)
  .meta({id: 'ItemUpdate'});

export type Category = z.output<typeof categorySchema>;
export type CategoryInput = z.output<typeof categoryInputSchema>;
export type NewCategory = z.output<typeof newCategorySchema>;
export type Item = z.output<typeof itemSchema>;
export type ItemPosition = z.output<typeof itemPositionSchema>;
export type NewItem = z.output<typeof newItemSchema>;
export type ItemUpdate = z.output<typeof itemUpdateSchema>;
export type Library = z.output<typeof librarySchema>;
export type LibraryChange = z.output<typeof libraryChangeSchema>;
