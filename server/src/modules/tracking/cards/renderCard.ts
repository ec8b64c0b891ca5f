import sharp from 'sharp';
import type {ItemType} from '../../../db/schema/library.ts';
import {formatDuration} from '../../../format.ts';
import {itemTypes} from '../../../itemTypes.ts';
import {iconPaths} from '../../../web/icons.ts';
import {notices} from '../notices.ts';
import {clampLines, drawText, getDrawableText, measureText, wrapText} from './textOutlines.ts';

interface CardContent {
  itemType: ItemType;
  title: string;
  teamName: string | null;
  durationSec: number | null;
}

const WIDTH = 1200;
const HEIGHT = 630;
const MARGIN = 72;
const TILE_SIZE = 420;
const TILE_X = WIDTH - MARGIN - TILE_SIZE;
const TILE_Y = (HEIGHT - TILE_SIZE) / 2;
const TEXT_WIDTH = TILE_X - MARGIN - 56;
const TITLE_FONT_SIZES = [76, 62, 50];
const TITLE_MAX_HEIGHT = 310;
const LINE_HEIGHT = 1.2;
const PRIMARY_COLOR = '#1463D6';

const TILE_SHAPE = `x="${TILE_X}" y="${TILE_Y}" width="${TILE_SIZE}" height="${TILE_SIZE}" rx="56"`;

const BACKGROUND = `
  <linearGradient id="base" x2="1" y2="1">
    <stop stop-color="#173A9A"/><stop offset="1" stop-color="#1372D8"/>
  </linearGradient>
  <radialGradient id="glow" cx="0.92" cy="0.05" r="0.7">
    <stop stop-color="#19A9E8"/><stop offset="1" stop-color="#19A9E8" stop-opacity="0"/>
  </radialGradient>
  <rect width="100%" height="100%" fill="url(#base)"/>
  <rect width="100%" height="100%" fill="url(#glow)"/>
  <rect ${TILE_SHAPE} fill="#fff" fill-opacity="0.16"/>`;

/** Uses the largest size at which the title fits, centered vertically. */
function drawTitle(title: string): string {
  const getMaxLineCount = (size: number): number =>
    Math.floor(TITLE_MAX_HEIGHT / (size * LINE_HEIGHT));
  const fitsAtSize = (size: number): boolean =>
    wrapText(title, size, TEXT_WIDTH).length <= getMaxLineCount(size) &&
    title.split(' ').every(word => measureText(word, size) <= TEXT_WIDTH);
  const fontSize = TITLE_FONT_SIZES.find(fitsAtSize) ?? Math.min(...TITLE_FONT_SIZES);
  const lines = clampLines(wrapText(title, fontSize, TEXT_WIDTH), getMaxLineCount(fontSize));
  const top = 292 - (lines.length * fontSize * LINE_HEIGHT) / 2;
  return lines
    .map((line, index) =>
      drawText(line, MARGIN, top + fontSize * (0.95 + index * LINE_HEIGHT), fontSize, '#fff'),
    )
    .join('');
}

function drawTeamName(teamName: string | null): string {
  const lines = wrapText(getDrawableText(teamName ?? '') ?? '', 32, TEXT_WIDTH);
  return drawText(clampLines(lines, 1).join(''), MARGIN, 108, 32, '#CFE6FF');
}

function drawActionPill(label: string): string {
  const width = measureText(label, 32) + 72;
  return `<rect x="${MARGIN}" y="482" width="${width}" height="76" rx="38" fill="#fff"/>
    ${drawText(label, MARGIN + 36, 531, 32, PRIMARY_COLOR)}`;
}

function drawIconBadge(iconPath: string, radius: number): string {
  return `<g transform="translate(${TILE_X + TILE_SIZE / 2} ${HEIGHT / 2})">
    <circle r="${radius}" fill="#fff"/>
    <path d="${iconPath}" transform="scale(${radius / 22}) translate(-12 -12)" fill="none"
      stroke="${PRIMARY_COLOR}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;
}

async function drawImage(image: Buffer, itemType: ItemType): Promise<string> {
  const position = itemType === 'pdf' ? 'top' : 'center';
  const tile = await sharp(image).resize(TILE_SIZE, TILE_SIZE, {position}).png().toBuffer();
  return `<clipPath id="tile"><rect ${TILE_SHAPE}/></clipPath>
    <image x="${TILE_X}" y="${TILE_Y}" width="${TILE_SIZE}" height="${TILE_SIZE}" clip-path="url(#tile)"
      href="data:image/png;base64,${tile.toString('base64')}"/>
    <rect ${TILE_SHAPE} fill="none" stroke="#fff" stroke-width="10"/>
    ${itemType === 'video' ? drawIconBadge(iconPaths.video, 64) : ''}`;
}

function encodeCard(layers: string[]): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    ${BACKGROUND}${layers.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 85, chromaSubsampling: '4:4:4'}).toBuffer();
}

/** A title that the font cannot draw becomes a generic line; the `og:title` tag still has it. */
export async function renderCard(content: CardContent, image?: Buffer): Promise<Buffer> {
  const {itemType, durationSec} = content;
  const {noun, cardAction} = itemTypes[itemType];
  return encodeCard([
    drawTeamName(content.teamName),
    drawTitle(getDrawableText(content.title) ?? `A ${noun} for you`),
    drawActionPill(durationSec ? `${cardAction} · ${formatDuration(durationSec)}` : cardAction),
    image ? await drawImage(image, itemType) : drawIconBadge(iconPaths[itemType], 116),
  ]);
}

export function renderRemovedCard(): Promise<Buffer> {
  return encodeCard([drawTitle(notices.itemRemoved.title), drawIconBadge(iconPaths.archive, 116)]);
}
