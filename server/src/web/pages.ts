import type {Response} from 'express';
import {assetPath} from './assets.ts';
import {iconElements, type iconPaths} from './icons.ts';
import {renderTemplate} from './templates.ts';
import {getTranslator} from './translations.ts';

/** A browser reuses a `no-cache` page for Back and Forward alone, so those are not new opens. */
export function sendHtml(response: Response, html: string): void {
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.setHeader('Cache-Control', 'private, no-cache');
  response.setHeader('X-Robots-Tag', 'noindex');
  response.end(html);
}

export function sendPage(response: Response, templateName: string, data: object): void {
  sendHtml(response, renderTemplate(templateName, {...data, assetPath, icons: iconElements}));
}

export interface Notice {
  icon: keyof typeof iconPaths;
  title: string;
  message: string;
}

export function sendNoticePage(response: Response, notice: Notice, language = 'en'): void {
  sendPage(response, 'notice', {...notice, language, t: getTranslator(language)});
}

/** The first letters of the first and last word of `name`. A note in brackets is not a word. */
export function getInitials(name: string): string {
  const words = name.replace(/[([].*?(?:[)\]]|$)/g, ' ').split(/\s+/);
  const letters = words.flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  const initials = letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters[0];
  return (initials ?? name.match(/[^\s\p{P}]/u)?.[0] ?? '').toUpperCase();
}
