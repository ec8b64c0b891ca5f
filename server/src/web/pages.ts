import {Eta} from 'eta';
import type {Response} from 'express';
import {resolvePackagePath} from '../paths.ts';
import {assetPath} from './assets.ts';
import {iconElements, type iconPaths} from './icons.ts';
import {createTranslator} from './translations.ts';

/** `<%= %>` escapes its value, so users' text stays text. */
const templates = new Eta({views: resolvePackagePath('web/templates'), cache: true});

export function sendPage(response: Response, templateName: string, data: object): void {
  response.setHeader('Content-Type', 'text/html; charset=utf-8');
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('X-Robots-Tag', 'noindex');
  response.end(templates.render(templateName, {...data, assetPath, icons: iconElements}));
}

export interface Notice {
  icon: keyof typeof iconPaths;
  title: string;
  message: string;
}

export function sendNoticePage(response: Response, notice: Notice, language = 'en'): void {
  sendPage(response, 'notice', {...notice, language, t: createTranslator(language)});
}

/** The first letters of the first and last word of `name`, for an avatar. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).map(([firstCharacter = '']) => firstCharacter.toUpperCase());
  return letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('');
}
