import {z} from 'zod';
import {categoryIcon, itemStatus, itemType} from '../../db/schema/library.ts';
import {formatCount} from '../../format.ts';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateTimeSchema,
  idSchema,
} from '../../http/validation.ts';
import {limits} from '../../limits.ts';
import {normalizeLinkUrl} from './linkUrl.ts';
import {normalizeNameTokens} from './nameToken.ts';

export const itemTypeSchema = z.enum(itemType.enumValues).meta({id: 'ItemType'});
const categoryIconSchema = z.enum(categoryIcon.enumValues).meta({id: 'CategoryIcon'});

export const categorySchema = z
  .object({id: z.uuid(), name: z.string(), icon: categoryIconSchema, sortIndex: z.int()})
  .meta({id: 'Category'});

const versionSchema = z
  .object({id: z.uuid(), label: z.string(), body: z.string()})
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

export const categoryInputSchema = z
  .object({
    name: createRequiredTextSchema('The category name', limits.categoryNameLength),
    icon: categoryIconSchema.optional(),
  })
  .meta({id: 'CategoryInput'});

export const sortOrderSchema = z
  .object({ids: z.array(idSchema).max(limits.itemsPerTeam)})
  .meta({id: 'SortOrder'});

const versionInputSchema = z
  .object({
    id: idSchema.optional().describe('Keeps an existing version and its results'),
    label: createRequiredTextSchema('The version name', limits.versionLabelLength),
    body: createRequiredTextSchema('The message', limits.versionBodyLength)
      .overwrite(normalizeNameTokens)
      .refine(body => [...body].length <= limits.versionBodyLength, {
        error: `The message can have at most ${formatCount(limits.versionBodyLength)} characters.`,
        when: payload => payload.issues.length === 0,
      }),
  })
  .meta({id: 'VersionInput'});

const itemFieldsSchema = z.object({
  categoryId: idSchema,
  type: itemTypeSchema,
  title: createRequiredTextSchema('The title', limits.titleLength),
  recipientTitle: createTextSchema('The title for recipients', limits.titleLength).nullish(),
  url: createTextSchema('The link', limits.urlLength).nullish(),
  guideBody: createTextSchema('The guide', limits.guideBodyLength).nullish(),
  followUpItemId: idSchema.nullish(),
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
    const url = normalizeLinkUrl(item.url ?? '');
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

export const newItemSchema = itemFieldsSchema
  .extend({id: idSchema.optional().describe('Makes a retry return the same item')})
  .superRefine(checkTypeRequirements)
  .meta({id: 'NewItem'});

export const itemUpdateSchema = itemFieldsSchema
  .extend({revision: z.int32().describe('The revision that the editor opened')})
  .superRefine(checkTypeRequirements)
  .meta({id: 'ItemUpdate'});

export type Category = z.output<typeof categorySchema>;
export type CategoryInput = z.output<typeof categoryInputSchema>;
export type Item = z.output<typeof itemSchema>;
export type ItemPosition = z.output<typeof itemPositionSchema>;
export type NewItem = z.output<typeof newItemSchema>;
export type ItemUpdate = z.output<typeof itemUpdateSchema>;
export type Library = z.output<typeof librarySchema>;
export type LibraryChange = z.output<typeof libraryChangeSchema>;
