import {createAction} from '@reduxjs/toolkit';

/** The persisted slices were read. */
export const appStarted = createAction('app/started');
/** The root component unmounted, as when Android destroys the activity. */
export const appStopped = createAction('app/stopped');
export const appForegrounded = createAction('app/foregrounded');
export const connectivityChanged = createAction<boolean>('app/connectivityChanged');

export const sessionStarted = createAction<{token: string}>('session/started');
/** The keychain could not be read. The stored data is kept, because a later read may succeed. */
export const sessionRestoreFailed = createAction('session/restoreFailed');
/** Every slice that holds the user's data resets on this action. */
export const sessionEnded = createAction('session/ended');

/** The server refused a request or dropped the socket, so the stored account may be stale. */
export const accessChanged = createAction('session/accessChanged');
/** The user is no longer a subscribed member of the team whose data is cached. */
export const teamAccessEnded = createAction('session/teamAccessEnded');
