import type {Page} from '@playwright/test';
import {pressButton} from './app';

export async function openMemberFields(page: Page) {
  await pressButton(page, 'Profile');
  await pressButton(page, /^Team settings/);
  await pressButton(page, /^Member fields/);
}
