// The demo team's product pictures, as SVG.
import {drawText, measureText} from '../../src/modules/tracking/cards/textOutlines.ts';

export interface Drawing {
  width: number;
  height: number;
  svg: string;
}

const ROASTS = {
  light: {name: 'Light', notes: 'Peach · Honey', color: '#E9A23B'},
  medium: {name: 'Medium', notes: 'Caramel · Hazelnut', color: '#C8553D'},
  dark: {name: 'Dark', notes: 'Cocoa · Cherry', color: '#27453F'},
};

const DEFINITIONS = `
  <linearGradient id="fold">
    <stop stop-opacity="0.2"/><stop offset="0.16" stop-color="#fff" stop-opacity="0.16"/>
    <stop offset="0.6" stop-opacity="0"/><stop offset="1" stop-opacity="0.28"/>
  </linearGradient>
  <radialGradient id="shadow"><stop stop-opacity="0.4"/><stop offset="1" stop-opacity="0"/></radialGradient>
  <radialGradient id="crema"><stop stop-color="#C98A4B"/><stop offset="1" stop-color="#6B3A1C"/></radialGradient>`;

function placeShape(x: number, y: number, scale: number, shape: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shape}</g>`;
}

function drawCenteredText(text: string, y: number, size: number, color: string): string {
  return drawText(text, -measureText(text, size) / 2, y, size, color);
}

/** Like every shape here that stands on a table, its origin is the middle of its base. */
function drawBag({name, notes, color}: (typeof ROASTS)['light']): string {
  const outline = 'd="M-138-500h276l6 44q22 230 14 430-2 26-30 26h-256q-28 0-30-26-8-200 14-430z"';
  return `<ellipse rx="220" ry="30" fill="url(#shadow)"/>
    <path ${outline} fill="${color}"/>
    <path d="M-141-478h282M-142-462h284" stroke="#000" stroke-opacity="0.16" stroke-width="4"/>
    <rect x="-112" y="-352" width="224" height="270" rx="10" fill="#FFF9EF"/>
    <path d="M-58-256l40-60 24 34 16-20 36 46z" fill="${color}"/>
    ${drawCenteredText('SUMMIT', -222, 22, '#6B5B4D')}
    ${drawCenteredText(name, -168, 42, '#2B1D14')}
    ${drawCenteredText(notes, -122, 18, '#6B5B4D')}
    <path ${outline} fill="url(#fold)"/>`;
}

function drawMug(color: string): string {
  const outline = 'd="M-100-190h200v140q0 50-50 50h-100q-50 0-50-50z"';
  return `<ellipse rx="160" ry="22" fill="url(#shadow)"/>
    <path d="M96-156c84-10 84 104 0 96" fill="none" stroke="${color}" stroke-width="22"/>
    <path ${outline} fill="${color}"/><path ${outline} fill="url(#fold)"/>
    <ellipse cy="-190" rx="100" ry="18" fill="${color}"/>
    <ellipse cy="-188" rx="88" ry="12" fill="#4A2812"/>
    <path d="M-24-226c-30-36 26-56 0-100M30-226c-30-36 26-56 0-100" fill="none" stroke="#fff"
      stroke-opacity="0.6" stroke-width="9" stroke-linecap="round"/>`;
}

function drawBrewer(): string {
  const cone = 'd="M-150-520h300l-104 190h-92z"';
  return `<ellipse rx="210" ry="26" fill="url(#shadow)"/>
    <path d="M-134-130h268l16 80q6 50-50 50h-200q-56 0-50-50z" fill="#4A2812"/>
    <path d="M-84-310h168l66 260q6 50-50 50h-200q-56 0-50-50z" fill="#fff" fill-opacity="0.22"
      stroke="#fff" stroke-opacity="0.9" stroke-width="6"/>
    <path d="M94-276c120-16 130 130 44 170" fill="none" stroke="#fff" stroke-opacity="0.9" stroke-width="14"/>
    <path d="M0-310v180" stroke="#6B3A1C" stroke-width="6" stroke-dasharray="70 16 12 16"/>
    <path d="M-164-556h328l-24 44h-280z" fill="#E8D3AE"/>
    <path ${cone} fill="#FFF9EF"/><path ${cone} fill="url(#fold)"/>
    <rect x="-112" y="-334" width="224" height="24" rx="12" fill="#F3EADB"/>`;
}

/** Scatters `count` beans over a rectangle, the same way each time. */
function drawBeans(count: number, x: number, y: number, width: number, height: number): string {
  return Array.from({length: count}, (_, index) => {
    const position = `${x + ((index * 0.7549) % 1) * width} ${y + ((index * 0.5698) % 1) * height}`;
    return `<g transform="translate(${position}) rotate(${index * 67})">
      <ellipse rx="22" ry="15" fill="${index % 3 === 0 ? '#6B3A1C' : '#4A2812'}"/>
      <path d="M-19 1c12-8 24 6 38-2" fill="none" stroke="#2A1508" stroke-width="3"/></g>`;
  }).join('');
}

function createDrawing(width: number, height: number, shapes: string[]): Drawing {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${DEFINITIONS}${shapes.join('')}</svg>`;
  return {width, height, svg};
}

function drawStillLife(wallColor: string, tableColor: string, shapes: string[]): Drawing {
  return createDrawing(1200, 1000, [
    `<rect width="1200" height="1000" fill="${wallColor}"/>
    <path d="M560 0h240l-420 760h-240zM840 0h200l-420 760h-200z" fill="#fff" fill-opacity="0.2"/>
    <rect y="700" width="1200" height="300" fill="${tableColor}"/>`,
    ...shapes,
  ]);
}

function drawLatte(): Drawing {
  return createDrawing(1200, 1000, [
    '<rect width="1200" height="1000" fill="#B9D3C6"/>',
    drawBeans(14, 40, 60, 150, 880),
    drawBeans(10, 1030, 80, 140, 840),
    `<g transform="translate(600 500)">
      <circle cx="24" cy="30" r="470" fill="url(#shadow)"/><circle r="370" fill="#FFF9EF"/>
      <circle r="290" fill="#EFE4D2"/><rect x="230" y="-36" width="170" height="72" rx="36" fill="#fff"/>
      <circle r="262" fill="#fff"/><circle r="230" fill="url(#crema)"/>
      <path d="M0 150C-230 10-120-190 0-84 120-190 230 10 0 150z" fill="#FBF0DC"/>
      <path d="M0 104C-150 6-84-120 0-48 84-120 150 6 0 104z" fill="none" stroke="#C98A4B" stroke-width="9"/>
    </g>`,
  ]);
}

export function drawStarterKit(): Drawing[] {
  return [
    drawStillLife('#F6DFC3', '#D9AE7E', [
      placeShape(270, 790, 1.1, drawBag(ROASTS.medium)),
      placeShape(680, 780, 1, drawBrewer()),
      placeShape(990, 820, 0.9, drawMug('#27453F')),
      drawBeans(12, 120, 860, 640, 90),
    ]),
    drawStillLife('#CFE0EA', '#B98C5F', [
      placeShape(520, 820, 1.2, drawBrewer()),
      placeShape(920, 850, 1, drawMug('#C8553D')),
      drawBeans(9, 80, 820, 220, 130),
    ]),
    drawLatte(),
    drawStillLife('#F3CFC4', '#EADCCB', [
      placeShape(480, 830, 1.3, drawBag(ROASTS.dark)),
      placeShape(880, 850, 1.05, drawMug('#FFF9EF')),
      drawBeans(16, 140, 880, 800, 90),
    ]),
  ];
}

export function drawRoasts(): Drawing[] {
  const roasts = Object.values(ROASTS);
  return [
    drawStillLife('#DCE8DD', '#C79B6B', [
      ...roasts.map((roast, index) => placeShape(240 + index * 360, 780, 1.05, drawBag(roast))),
      drawBeans(22, 80, 840, 1040, 120),
    ]),
    drawStillLife('#FBE9C6', '#D9AE7E', [
      placeShape(600, 840, 1.35, drawBag(ROASTS.light)),
      drawBeans(18, 220, 880, 760, 90),
    ]),
  ];
}

export function drawStoryCover(): Drawing {
  return createDrawing(1280, 720, [
    `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#FFD9A0"/><stop offset="1" stop-color="#F08F6E"/></linearGradient>
    <rect width="1280" height="720" fill="url(#sky)"/>
    <circle cx="700" cy="170" r="84" fill="#FFF6E8"/>
    <path d="M0 420l250-250 190 200 120-90 250 220 210-290 260 230v280H0z" fill="#B5707A"/>
    <path d="M0 500q260-130 560-10t720-50v280H0z" fill="#7A4468"/>
    <rect y="580" width="1280" height="140" fill="#D9AE7E"/>`,
    placeShape(250, 650, 0.82, drawBag(ROASTS.medium)),
    placeShape(980, 660, 1, drawMug('#FFF9EF')),
    drawBeans(8, 460, 630, 320, 60),
  ]);
}

export function drawPriceCover(): Drawing {
  const plans = [
    {roast: ROASTS.light, price: '$18'},
    {roast: ROASTS.medium, price: '$34'},
    {roast: ROASTS.dark, price: '$62'},
  ];
  return createDrawing(1280, 720, [
    '<rect width="1280" height="720" fill="#FBE9C6"/><rect y="440" width="1280" height="280" fill="#FFF9EF"/>',
    ...plans.map(({roast, price}, index) =>
      placeShape(
        300 + index * 340,
        490,
        0.8,
        drawBag(roast) + drawCenteredText(price, 160, 120, '#2B1D14'),
      ),
    ),
  ]);
}
