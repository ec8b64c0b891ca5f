import express from 'express';
import {z} from 'zod';
import {defineRoute} from '../../http/route.ts';
import {limits} from '../../limits.ts';
import {teamPageSchema} from '../teamPages/schemas.ts';
import {contactMethodSchema} from '../users/schemas.ts';
import {setContactMethod} from '../users/service.ts';
import {setLogo, setPhoto, storePicture} from './pictures.ts';

const pictureSchema = z
  .instanceof(Buffer, {error: 'Choose a picture.'})
  .meta({type: 'string', format: 'binary', description: 'JPEG, PNG, WebP or HEIC'});

const bodyParser = {
  contentType: 'application/octet-stream',
  middleware: express.raw({type: () => true, limit: limits.profilePictureBytes}),
};

export const brandingRoutes = [
  defineRoute({
    operationId: 'setPhoto',
    summary: "Set the user's photo, which their team and their recipients see",
    method: 'put',
    path: '/me/photo',
    access: 'subscribedMember',
    body: pictureSchema,
    bodyParser,
    handle: ({dependencies, caller: {user}, body}) =>
      storePicture(dependencies, {ownerId: user.id, fileName: 'photo.jpg', content: body}, key =>
        setPhoto(dependencies.database, user.id, key),
      ),
  }),
  defineRoute({
    operationId: 'deletePhoto',
    summary: "Delete the user's photo",
    method: 'delete',
    path: '/me/photo',
    access: 'signedIn',
    handle: ({dependencies, caller}) => setPhoto(dependencies.database, caller.user.id, null),
  }),
  defineRoute({
    operationId: 'setContactMethod',
    summary: "Publish a way to message the user on their recipients' pages",
    method: 'put',
    path: '/me/contact-method',
    access: 'signedIn',
    body: contactMethodSchema,
    handle: ({dependencies, caller, body}) =>
      setContactMethod(dependencies.database, caller.user.id, body),
  }),
  defineRoute({
    operationId: 'deleteContactMethod',
    summary: "Remove the Message button from the user's pages",
    method: 'delete',
    path: '/me/contact-method',
    access: 'signedIn',
    handle: ({dependencies, caller}) =>
      setContactMethod(dependencies.database, caller.user.id, null),
  }),
  defineRoute({
    operationId: 'setTeamLogo',
    summary: "Set the logo of the team's recipient pages and preview cards",
    method: 'put',
    path: '/team/logo',
    access: 'subscribedMember',
    permission: 'editLibrary',
    body: pictureSchema,
    bodyParser,
    result: teamPageSchema,
    handle: ({dependencies, caller, body}) =>
      storePicture(
        dependencies,
        {ownerId: caller.team.id, fileName: 'logo.png', content: body},
        key => setLogo(dependencies.database, caller, key),
      ),
  }),
  defineRoute({
    operationId: 'deleteTeamLogo',
    summary: "Delete the team's logo",
    method: 'delete',
    path: '/team/logo',
    access: 'subscribedMember',
    permission: 'editLibrary',
    result: teamPageSchema,
    handle: ({dependencies, caller}) => setLogo(dependencies.database, caller, null),
  }),
];
