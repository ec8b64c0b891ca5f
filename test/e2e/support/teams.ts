import type {Page} from '@playwright/test';
import {generateEmail, getLatestCode} from './api';
import {getField, pressButton} from './app';

/** Types the email with a capital and a trailing space, and pastes the code with a space. */
export async function signIn(app: Page, email: string) {
  await getField(app, 'Email').fill(`${email.replace('@example', '@Example')} `);
  await pressButton(app, 'Send my code');
  await getField(app, 'Code').waitFor();
  await getField(app, 'Code').fill((await getLatestCode(email)).replace(/^.../, '$& '));
}

export async function signUp(app: Page, displayName = 'Maya Rivera') {
  await signIn(app, generateEmail());
  await getField(app, 'Your name').fill(displayName);
  await pressButton(app, 'Continue');
}

export async function subscribeAndCreateTeam(app: Page) {
  await pressButton(app, 'Create a team');
  await getField(app, 'Team name').fill('Team Summit');
  await pressButton(app, 'Continue');
  await pressButton(app, 'Subscribe and create');
}

export async function enterJoinCode(app: Page, joinCode: string) {
  await getField(app, 'Team code').fill(joinCode);
  await pressButton(app, 'Find my team');
}

/** Goes from Welcome to the team's preview, or to the code's error. */
export async function findTeam(app: Page, joinCode: string) {
  await pressButton(app, 'Join a team');
  await enterJoinCode(app, joinCode);
}

export async function openTeamSettings(app: Page) {
  await pressButton(app, 'Profile');
  await pressButton(app, /^Team settings/);
}

/** Launches the preview with the invite's path, as a phone launches the app with the link. */
export function openInviteLink(app: Page, inviteUrl: string) {
  return app.goto(new URL(new URL(inviteUrl).pathname, app.url()).href);
}

export function configureBilling(app: Page, settings: object) {
  return app.evaluate(values => {
    Object.assign(window.platform.billing, values);
  }, settings);
}
