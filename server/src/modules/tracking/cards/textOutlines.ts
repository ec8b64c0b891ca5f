import {openSync, type Font} from 'fontkit';
import {resolvePackagePath} from '../../../paths.ts';

/** Text is drawn as outlines from this file, so that no system font is involved. */
const font = openSync(
  resolvePackagePath('node_modules/@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf'),
) as Font;

const EMOJI =
  /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200d|\ufe0f|\u20e3/gu;

/** Returns `text` without emoji, or undefined if the font lacks one of its other characters. */
export function getDrawableText(text: string): string | undefined {
  const plainText = text.normalize().replace(EMOJI, '').replace(/\s+/g, ' ').trim();
  const isCovered = [...plainText].every(character =>
    font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );
  return plainText && isCovered ? plainText : undefined;
}

export function measureText(text: string, fontSize: number): number {
  return (font.layout(text).advanceWidth * fontSize) / font.unitsPerEm;
}

/** Breaks at spaces, or inside a word that is wider than a line. */
export function wrapText(text: string, fontSize: number, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const character of text) {
    if (character !== ' ' && measureText(line + character, fontSize) > maxWidth) {
      const breakIndex = line.lastIndexOf(' ') + 1 || line.length;
      lines.push(line.slice(0, breakIndex).trimEnd());
      line = line.slice(breakIndex);
    }
    line += character;
  }
  return [...lines, line];
}

/** Returns at most `maxLineCount` lines; an ellipsis ends the last if text was dropped. */
export function clampLines(lines: string[], maxLineCount: number): string[] {
  if (lines.length <= maxLineCount) {
    return lines;
  }
  return [...lines.slice(0, maxLineCount - 1), `${lines[maxLineCount - 1]}…`];
}

/** Returns SVG for one line whose baseline starts at `x`, `y`. */
export function drawText(
  text: string,
  x: number,
  y: number,
  fontSize: number,
  fill: string,
): string {
  const {glyphs, positions} = font.layout(text);
  const scale = fontSize / font.unitsPerEm;
  let penX = 0;
  const paths = positions.map(({xAdvance, xOffset, yOffset}, index) => {
    const transform = `translate(${penX + xOffset} ${yOffset})`;
    penX += xAdvance;
    return `<path transform="${transform}" d="${glyphs[index]?.path.toSVG()}"/>`;
  });
  return `<g fill="${fill}" transform="translate(${x} ${y}) scale(${scale} ${-scale})">${paths.join('')}</g>`;
}
