import {teamColors} from '../teamColors.ts';

/** Sets the color properties of `page.css` from the `data-color` attribute of `<html>`. */
export function buildColorStylesheet(): string {
  return Object.entries(teamColors)
    .map(([name, {primary, tint, darkText, darkTint}]) => {
      const selector = `:root[data-color=${name}]`;
      const light = `--primary:${primary};--link:${primary};--tint:${tint};--on-tint:${primary}`;
      const dark = `--link:${darkText};--tint:${darkTint};--on-tint:${darkText}`;
      return `${selector}{${light}}@media(prefers-color-scheme:dark){${selector}{${dark}}}`;
    })
    .join('\n');
}
