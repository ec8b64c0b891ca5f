import {createAction} from '@reduxjs/toolkit';
import type {
  ConversionProgress,
  LibraryChange,
  Post,
  PostDeletion,
  PostMessage,
  PushMessage,
  ShareClick,
  ShareProgress,
  TeamChange,
} from '../generated/api';

/** The socket connected. Events sent before that are lost, so listeners refetch. */
export const realtimeConnected = createAction('realtime/connected');

export const conversionProgressReceived = createAction<ConversionProgress>(
  'realtime/conversionProgressReceived',
);
export const libraryChangeReceived = createAction<LibraryChange>('realtime/libraryChangeReceived');
export const postReceived = createAction<Post>('realtime/postReceived');
export const postDeletionReceived = createAction<PostDeletion>('realtime/postDeletionReceived');
export const postMessageReceived = createAction<PostMessage>('realtime/postMessageReceived');
export const pushMessageReceived = createAction<PushMessage>('realtime/pushMessageReceived');
export const shareClickReceived = createAction<ShareClick>('realtime/shareClickReceived');
export const shareProgressReceived = createAction<ShareProgress>('realtime/shareProgressReceived');
export const teamChangeReceived = createAction<TeamChange>('realtime/teamChangeReceived');

/** The action that each Socket.IO event is dispatched as. */
export const actionsByEventName = {
  'feed:deleted': postDeletionReceived,
  'feed:post': postReceived,
  'feed:updated': postReceived,
  'item:updated': libraryChangeReceived,
  'push:message': pushMessageReceived,
  'push:post': postMessageReceived,
  'share:clicked': shareClickReceived,
  'share:opened': shareProgressReceived,
  'team:updated': teamChangeReceived,
  'upload:progress': conversionProgressReceived,
};
