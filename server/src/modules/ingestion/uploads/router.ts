import {randomUUID} from 'node:crypto';
import {Metadata, TUS_RESUMABLE} from '@tus/utils';
import express, {type Request, type Response, type Router} from 'express';
import type {UploadRow} from '../../../db/schema/uploads.ts';
import type {Dependencies} from '../../../dependencies.ts';
import {authorizeCaller} from '../../../http/access.ts';
import type {MemberCaller} from '../../../http/caller.ts';
import {idParamsSchema, parseInput} from '../../../http/validation.ts';
import type {Permission} from '../../../permissions.ts';
import {createUploadNotFoundError} from '../../media/errors.ts';
import {findUpload} from '../../media/uploadRows.ts';
import {uploadHandlers} from '../uploadHandlers.ts';
import {recoverFinishedUpload} from './finishUpload.ts';
import {cancelUpload, isAbandoned} from './lifecycle.ts';
import {createTusServer} from './tusServer.ts';

/** Undefined for a malformed header, which the tus server refuses. */
function findUploadType(request: Request): string | null | undefined {
  try {
    return Metadata.parse(request.get('Upload-Metadata')).uploadType;
  } catch {
    return undefined;
  }
}

/** The `uploadType` "item", and anything else that names no kind, needs `editLibrary`. */
function getPermission(kind?: string | null): Permission {
  const handler = Object.entries(uploadHandlers).find(([name]) => name === kind)?.[1];
  return handler?.permission ?? 'editLibrary';
}

/** The tus 1.0 endpoint, with the creation and termination extensions. */
export function createUploadRouter(dependencies: Dependencies): Router {
  const {config, database} = dependencies;

  function authorizeUploader(request: Request, kind?: string | null): Promise<MemberCaller> {
    const {authorization} = request.headers;
    return authorizeCaller(database, authorization, 'subscribedMember', getPermission(kind));
  }

  async function getOwnUpload(request: Request): Promise<UploadRow> {
    const {data: params} = idParamsSchema.safeParse(request.params);
    const upload = params && (await findUpload(database, params.id));
    const caller = await authorizeUploader(request, upload?.kind);
    const {id} = parseInput(idParamsSchema, request.params, 'params');
    if (upload?.userId !== caller.user.id || upload.teamId !== caller.team.id) {
      throw createUploadNotFoundError(id);
    }
    return upload;
  }

  async function continueUpload(request: Request, response: Response): Promise<void> {
    const upload = await getOwnUpload(request);
    if (isAbandoned(upload)) {
      throw createUploadNotFoundError(upload.id);
    }
    // The database decides, because an S3 store can report offset 0 for a finished upload.
    const isFinished =
      upload.status !== 'uploading' ||
      (request.method === 'HEAD' && (await recoverFinishedUpload(dependencies, upload)));
    if (isFinished) {
      response.set({'Upload-Offset': upload.sizeBytes, 'Upload-Length': upload.sizeBytes});
      response.status(request.method === 'HEAD' ? 200 : 204).end();
    } else {
      await createTusServer(dependencies, upload).handle(request, response);
    }
  }

  return express
    .Router()
    .use((request, response, next) => {
      response.set({'Tus-Resumable': TUS_RESUMABLE, 'Cache-Control': 'no-store'});
      // Closes a stalled request, which releases its lock.
      request.setTimeout(config.UPLOAD_IDLE_TIMEOUT_SEC * 1000);
      next();
    })
    .options('/', (_request, response) => {
      response.set({'Tus-Version': TUS_RESUMABLE, 'Tus-Extension': 'creation,termination'});
      response.status(204).end();
    })
    .post('/', async (request, response) => {
      const {user, team} = await authorizeUploader(request, findUploadType(request));
      const upload = {id: randomUUID(), teamId: team.id, userId: user.id};
      try {
        await createTusServer(dependencies, upload).handle(request, response);
      } catch (error) {
        // The store is written after the row. The client has no URL with which to cancel it.
        const refusedUpload = await findUpload(database, upload.id);
        if (refusedUpload) {
          await cancelUpload(dependencies, refusedUpload);
        }
        throw error;
      }
    })
    .head('/:id', continueUpload)
    .patch('/:id', continueUpload)
    .delete('/:id', async (request, response) => {
      await cancelUpload(dependencies, await getOwnUpload(request));
      response.status(204).end();
    });
}
