import type {Page} from '@playwright/test';
import {callApi, createItem, createLeader} from './api';
import {getField, getVisibleText, openTab, pressButton} from './app';

/** A one-page PDF as Chromium prints it, with `paddingBytes` of comment before its end marker. */
export async function generatePdf(page: Page, paddingBytes = 0) {
  await page.setContent('<h1>Price guide</h1>');
  const pdf = await page.pdf();
  const trailerIndex = pdf.lastIndexOf('startxref');
  const padding = Array.from({length: paddingBytes / 16}, (_, index) =>
    `%${index}`.padEnd(15, '-'),
  );
  return Buffer.concat([
    pdf.subarray(0, trailerIndex),
    Buffer.from(padding.map(line => `${line}\n`).join('')),
    pdf.subarray(trailerIndex),
  ]);
}

export async function chooseFile(page: Page, buttonName: string, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles({name, mimeType: 'application/octet-stream', buffer});
}

export async function openCategory(page: Page, name = 'Just curious') {
  await openTab(page, 'Library');
  await page.getByRole('button', {name}).click();
}

/** Opens the editor for a new item in the category "Just curious". */
export async function startNewItem(page: Page, type: string, title: string) {
  await openCategory(page);
  await pressButton(page, 'New item');
  await page.getByLabel('Type', {exact: true}).click();
  await getVisibleText(page, type).last().click();
  await getField(page, 'Title').fill(title);
}

export async function getItemByTitle(user, title: string) {
  return (await callApi(user, 'GET', '/library')).items.find(item => item.title === title);
}

/** Lets the first chunk of an upload through, and leaves every later one pending. */
export async function stallAfterFirstChunk(page: Page) {
  await page.route(/\/media\/[^/]+$/, route => {
    const isLaterChunk = Number(route.request().headers()['upload-offset']) > 0;
    return isLaterChunk ? undefined : route.continue();
  });
}

/** "Just curious" holds "First hello" and "Second hello"; "Pricing" holds "Café budget". */
export async function createLibrary() {
  const leader = await createLeader();
  const item = await createItem(leader);
  await createItem(leader, {categoryId: item.categoryId, title: 'Second hello'});
  const category = await callApi(leader, 'POST', '/categories', {name: 'Pricing'});
  await createItem(leader, {categoryId: category.id, title: 'Café budget'});
  return {leader, item};
}
