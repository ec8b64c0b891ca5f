import {readFileSync} from 'node:fs';
import path from 'node:path';
import escapeHtml from 'escape-html';
import {Eta} from 'eta';
import {resolvePackagePath} from '../paths.ts';

const directory = resolvePackagePath('web/templates');

/** `<%= %>` escapes its value, so users' text stays text. Eta's own escaping is slower on signed URLs. */
const eta = new Eta({
  views: directory,
  cache: true,
  escapeFunction: value => escapeHtml(String(value)),
});

const PLAIN_INCLUDE = /<%~ include\('([\w./]+)'\) %>/g;

/**
 * Replaces each `include` of a fixed name with that partial's source. At run time Eta resolves the
 * path and copies the data for every one, which took half of a recipient page's rendering.
 */
function readWithPartials(filePath: string): string {
  return readFileSync(filePath, 'utf8').replace(PLAIN_INCLUDE, (_tag, name: string) => {
    const source = readWithPartials(path.join(filePath, '..', `${name}.eta`));
    return `<% { %>${source.trimEnd()}<% } %>`;
  });
}

function compileTemplate(name: string): (data: object) => string {
  const filepath = path.join(directory, `${name}.eta`);
  const template = eta.compile(readWithPartials(filepath));
  return data => template.call(eta, data, {filepath});
}

const renderersByName = new Map<string, (data: object) => string>();

/** `name` is a path in `web/templates`, without the extension. */
export function renderTemplate(name: string, data: object): string {
  const render = renderersByName.get(name) ?? compileTemplate(name);
  renderersByName.set(name, render);
  return render(data);
}
