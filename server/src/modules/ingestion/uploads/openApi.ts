import type {RouteConfig} from '@asteasolutions/zod-to-openapi';
import {z} from 'zod';
import {describeAccess, refusalResponses} from '../../../http/openApi.ts';
import {idParamsSchema} from '../../../http/validation.ts';

const tusHeaders = z.object({'Tus-Resumable': z.literal('1.0.0')});
const lengthSchema = z.int().describe("The file's size in bytes");
const offsetSchema = z.int().describe('The number of bytes that the server has');

const operations: RouteConfig[] = [
  {
    operationId: 'createUpload',
    summary: "Start a resumable upload. It replaces the item's pending upload",
    method: 'post',
    path: '/media',
    request: {
      headers: tusHeaders.extend({
        'Upload-Length': lengthSchema,
        'Upload-Metadata': z
          .string()
          .describe(
            '`uploadType` (item, thumbnail, picture or voice_note) and, for the first two, `itemId`',
          ),
      }),
    },
    responses: {
      201: {
        description: 'Created',
        headers: z.object({Location: z.string().describe("`/media/{id}`, with the upload's ID")}),
      },
    },
  },
  {
    operationId: 'getUploadOffset',
    summary: 'Get the offset at which to resume',
    method: 'head',
    path: '/media/{id}',
    request: {params: idParamsSchema, headers: tusHeaders},
    responses: {
      200: {
        description: 'Success',
        headers: z.object({'Upload-Offset': offsetSchema, 'Upload-Length': lengthSchema}),
      },
    },
  },
  {
    operationId: 'appendToUpload',
    summary: 'Send the next bytes. The last byte starts the processing',
    method: 'patch',
    path: '/media/{id}',
    request: {
      params: idParamsSchema,
      headers: tusHeaders.extend({'Upload-Offset': offsetSchema}),
      body: {
        required: true,
        content: {'application/offset+octet-stream': {schema: {type: 'string', format: 'binary'}}},
      },
    },
    responses: {204: {description: 'Success', headers: z.object({'Upload-Offset': offsetSchema})}},
  },
  {
    operationId: 'cancelUpload',
    summary: 'Cancel an upload that is not yet published',
    method: 'delete',
    path: '/media/{id}',
    request: {params: idParamsSchema},
    responses: {204: {description: 'Success'}},
  },
];

/** Documents `router.ts`, which streams its bodies and so does not use `defineRoute`. */
export const uploadOperations: RouteConfig[] = operations.map(operation => ({
  ...operation,
  ...describeAccess('subscribedMember', 'editLibrary'),
  tags: ['tus'],
  responses: {...operation.responses, ...refusalResponses},
}));
