import {buffer} from 'node:stream/consumers';
import express, {type Router} from 'express';
import {z} from 'zod';
import type {Dependencies} from '../../dependencies.ts';
import {createFileNotFoundError} from '../media/errors.ts';
import {publicPictureNames} from '../media/pictures.ts';

const paramsSchema = z.object({
  ownerId: z.uuid(),
  pictureId: z.uuid(),
  fileName: z.enum(publicPictureNames),
});

/** Serves the paths of `getPicturePath`. No other media file has one of these names. */
export function createPictureRouter({mediaStore}: Dependencies): Router {
  return express.Router().get('/:ownerId/:pictureId/:fileName', async (request, response) => {
    const {data: params} = paramsSchema.safeParse(request.params);
    const key = params && `${params.ownerId}/${params.pictureId}/${params.fileName}`;
    if (!key || !(await mediaStore.getSize(key))) {
      throw createFileNotFoundError();
    }
    const content = await buffer(await mediaStore.openStream(key));
    response.set({
      'Cache-Control': 'private, max-age=31536000, immutable',
      'X-Robots-Tag': 'noindex',
    });
    response.type(params.fileName).send(content);
  });
}
