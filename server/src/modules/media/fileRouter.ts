import {pipeline} from 'node:stream/promises';
import {and, eq} from 'drizzle-orm';
import express, {type Request, type Router} from 'express';
import {isActiveMembership, memberships} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import {accessProblems} from '../../http/access.ts';
import {ApiError} from '../../http/ApiError.ts';
import {createFileNotFoundError} from './errors.ts';
import {getSignatureScope, parseMediaPath} from './keys.ts';
import {hasValidSignature} from './signedUrls.ts';
import type {ByteRange} from './store/MediaStore.ts';

/** A malformed header or several ranges select the whole file, as RFC 9110 permits. */
function parseRange(request: Request, sizeBytes: number): ByteRange | 'unsatisfiable' | undefined {
  const ranges = request.range(sizeBytes, {combine: true});
  if (ranges === -1) {
    return 'unsatisfiable';
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}

async function authorizeRequest({config, database}: Dependencies, request: Request): Promise<void> {
  if (!hasValidSignature(config.SECRET_KEY, getSignatureScope(request.path), request.query)) {
    throw new ApiError({
      status: 403,
      code: 'url_expired',
      title: 'This address has expired. Go back and open the file again.',
      detail: 'query.signature is invalid, or query.expires is in the past',
    });
  }
  const {membershipId} = request.query;
  if (typeof membershipId === 'string') {
    const isActive = and(eq(memberships.id, membershipId), isActiveMembership);
    if ((await database.$count(memberships, isActive)) === 0) {
      throw new ApiError(accessProblems.membership);
    }
  }
}

/** Serves published media by signed URL, with range requests. */
export function createFileRouter(dependencies: Dependencies): Router {
  const {mediaStore} = dependencies;
  return express.Router().get('/files/*key', async (request, response) => {
    await authorizeRequest(dependencies, request);
    const file = parseMediaPath(request.path);
    const sizeBytes = file && (await mediaStore.getSize(file.key));
    if (!file || !sizeBytes) {
      throw createFileNotFoundError();
    }
    const range = parseRange(request, sizeBytes);
    if (range === 'unsatisfiable') {
      response.status(416).set('Content-Range', `bytes */${sizeBytes}`).end();
      return;
    }

    const content = request.method === 'HEAD' ? [] : await mediaStore.openStream(file.key, range);
    // A browser's own PDF viewer and media player do not load under the pages' policy.
    response.removeHeader('Content-Security-Policy');
    response.set({
      'Accept-Ranges': 'bytes',
      'Cache-Control': 'private, max-age=86400, immutable',
      'Content-Length': range ? range.end - range.start + 1 : sizeBytes,
      'Content-Type': file.contentType,
      'X-Robots-Tag': 'noindex',
    });
    if (range) {
      response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
    }
    await pipeline(content, response).catch((error: NodeJS.ErrnoException) => {
      // A player closes the connection whenever it seeks.
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
        throw error;
      }
    });
  });
}
