import {defineRoute} from '../../http/route.ts';
import {codeRequestSchema, codeVerificationSchema, sessionSchema} from './schemas.ts';
import {revokeSession} from './sessions.ts';
import {sendSignInCode, verifySignInCode} from './signInCodes.ts';

export const authRoutes = [
  defineRoute({
    operationId: 'requestCode',
    summary: 'Email a one-time sign-in code',
    method: 'post',
    path: '/auth/code',
    access: 'public',
    body: codeRequestSchema,
    handle: ({dependencies, body, request}) =>
      sendSignInCode(dependencies, body.email, request.ip ?? ''),
  }),
  defineRoute({
    operationId: 'verifyCode',
    summary: 'Exchange a sign-in code for a session token',
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: codeVerificationSchema,
    result: sessionSchema,
    handle: ({dependencies, body}) => verifySignInCode(dependencies, body.email, body.code),
  }),
  defineRoute({
    operationId: 'deleteSession',
    summary: 'Sign out',
    method: 'delete',
    path: '/auth/session',
    access: 'signedIn',
    handle: ({dependencies, caller}) => revokeSession(dependencies, caller.sessionId),
  }),
];
