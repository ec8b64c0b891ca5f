import {getClientNetwork} from '../../http/clientNetwork.ts';
import {defineRoute} from '../../http/route.ts';
import {codeRequestSchema, codeVerificationSchema, sessionSchema} from './schemas.ts';
import {sendSignInCode} from './sendSignInCode.ts';
import {revokeSession} from './sessions.ts';
import {verifySignInCode} from './verifySignInCode.ts';

export const authRoutes = [
  defineRoute({
    operationId: 'requestCode',
    summary: 'Email a one-time sign-in code',
    method: 'post',
    path: '/auth/code',
    access: 'public',
    body: codeRequestSchema,
    handle: ({dependencies, body, request}) =>
      sendSignInCode(dependencies, body.email, getClientNetwork(request)),
  }),
  defineRoute({
    operationId: 'verifyCode',
    summary: 'Exchange a sign-in code for a session token',
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: codeVerificationSchema,
    result: sessionSchema,
    handle: ({dependencies, body, request}) =>
      verifySignInCode(dependencies, body, getClientNetwork(request)),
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
