import sharp from 'sharp';
import type {ItemType} from '../../../db/schema/library.ts';
import {formatDuration} from '../../../format.ts';
import {DEFAULT_TEAM_COLOR, teamColors} from '../../../teamColors.ts';
import {iconPaths} from '../../../web/icons.ts';
import {getTranslator} from '../../../web/translations.ts';
import type {PageContent} from '../pageContent.ts';
import {getPageTitle} from '../pageText.ts';
import {clampLines, drawText, getDrawableText, measureText, wrapText} from './textOutlines.ts';

interface CardPictures {
  /** The item's thumbnail or poster. */
  image?: Buffer;
  logo?: Buffer;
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
const LOGO_SIZE = 76;
const LOGO_Y = 48;

const TILE_SHAPE = `x="${TILE_X}" y="${TILE_Y}" width="${TILE_SIZE}" height="${TILE_SIZE}" rx="56"`;

function drawBackground(color: string): string {
  return `<linearGradient id="shade" x2="1" y2="1">
      <stop stop-opacity="0.28"/><stop offset="1" stop-opacity="0"/>
    </linearGradient>
    <radialGradient id="glow" cx="0.92" cy="0.05" r="0.7">
      <stop stop-color="#fff" stop-opacity="0.22"/><stop offset="1" stop-color="#fff" stop-opacity="0"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="${color}"/>
    <rect width="100%" height="100%" fill="url(#shade)"/>
    <rect width="100%" height="100%" fill="url(#glow)"/>
    <rect ${TILE_SHAPE} fill="#fff" fill-opacity="0.16"/>`;
}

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

function drawTeam(teamName: string | null, logo?: Buffer): string {
  const nameOffset = logo ? LOGO_SIZE + 20 : 0;
  const lines = wrapText(getDrawableText(teamName ?? '') ?? '', 32, TEXT_WIDTH - nameOffset);
  const name = drawText(clampLines(lines, 1).join(''), MARGIN + nameOffset, 98, 32, '#fff');
  if (!logo) {
    return name;
  }
  return `${name}
    <rect x="${MARGIN}" y="${LOGO_Y}" width="${LOGO_SIZE}" height="${LOGO_SIZE}" rx="22" fill="#fff"/>
    <image x="${MARGIN + 8}" y="${LOGO_Y + 8}" width="${LOGO_SIZE - 16}" height="${LOGO_SIZE - 16}"
      href="data:image/png;base64,${logo.toString('base64')}"/>`;
}

function drawActionPill(label: string, color: string): string {
  const width = measureText(label, 32) + 72;
  return `<rect x="${MARGIN}" y="482" width="${width}" height="76" rx="38" fill="#fff"/>
    ${drawText(label, MARGIN + 36, 531, 32, color)}`;
}

function drawIconBadge(iconPath: string, radius: number, color: string): string {
  return `<g transform="translate(${TILE_X + TILE_SIZE / 2} ${HEIGHT / 2})">
    <circle r="${radius}" fill="#fff"/>
    <path d="${iconPath}" transform="scale(${radius / 22}) translate(-12 -12)" fill="none"
      stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;
}

async function drawImage(image: Buffer, itemType: ItemType, color: string): Promise<string> {
  const position = itemType === 'pdf' ? 'top' : 'center';
  const tile = await sharp(image).resize(TILE_SIZE, TILE_SIZE, {position}).png().toBuffer();
  return `<clipPath id="tile"><rect ${TILE_SHAPE}/></clipPath>
    <image x="${TILE_X}" y="${TILE_Y}" width="${TILE_SIZE}" height="${TILE_SIZE}" clip-path="url(#tile)"
      href="data:image/png;base64,${tile.toString('base64')}"/>
    <rect ${TILE_SHAPE} fill="none" stroke="#fff" stroke-width="10"/>
    ${itemType === 'video' ? drawIconBadge(iconPaths.video, 64, color) : ''}`;
}

function encodeCard(layers: string[]): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    ${layers.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 85, chromaSubsampling: '4:4:4'}).toBuffer();
}

/** A title that the font cannot draw becomes a generic line; the `og:title` tag still has it. */
export async function renderCard(
  content: PageContent,
  {image, logo}: CardPictures,
): Promise<Buffer> {
  const {type, durationSec} = content.item;
  const color = teamColors[content.color ?? DEFAULT_TEAM_COLOR].primary;
  const translate = getTranslator(content.language ?? 'en');
  const title = getDrawableText(getPageTitle(content.item, {}, translate));
  const action = translate(`cardAction.${type}`);
  return encodeCard([
    drawBackground(color),
    drawTeam(content.teamName, logo),
    drawTitle(title ?? translate(`defaultTitle.${type}`)),
    drawActionPill(durationSec ? `${action} · ${formatDuration(durationSec)}` : action, color),
    image ? await drawImage(image, type, color) : drawIconBadge(iconPaths[type], 116, color),
  ]);
}

export function renderRemovedCard(): Promise<Buffer> {
  const color = teamColors[DEFAULT_TEAM_COLOR].primary;
  return encodeCard([
    drawBackground(color),
    drawTitle(getTranslator('en')('itemRemoved.title')),
    drawIconBadge(iconPaths.archive, 116, color),
  ]);
}
