import type {Page} from '@playwright/test';
import {getField, pressButton} from './app';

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
