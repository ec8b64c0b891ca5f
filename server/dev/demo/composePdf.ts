export interface PdfPage {
  heading: string;
  lines: string[];
  /** In points. The default is Letter. */
  size?: {width: number; height: number};
  fontSize?: number;
  /** A JPEG, drawn across the page above the lines. */
  photo?: {content: Buffer; width: number; height: number};
  /** One line each, at the bottom. A number is the target's page number. */
  links?: {label: string; target: string | number}[];
}

const LETTER_SIZE = {width: 612, height: 792};
const MARGIN = 56;
const LINK_SPACING = 44;
const OBJECTS_PER_PAGE = 3;

function getPageObjectNumber(pageIndex: number): number {
  return 3 + pageIndex * OBJECTS_PER_PAGE;
}

function getLinkBaseline({links = []}: PdfPage, linkIndex: number): number {
  return MARGIN + (links.length - 1 - linkIndex) * LINK_SPACING;
}

function drawPage(page: PdfPage): string {
  const {heading, lines, size = LETTER_SIZE, fontSize = 24, photo, links = []} = page;
  const {width, height} = size;
  const photoWidth = width - 2 * MARGIN;
  const photoHeight = photo ? Math.min(height - 300, (photoWidth * photo.height) / photo.width) : 0;
  const textTop = height - 192 - photoHeight;
  const text = lines.map(line => `(${line}) '`).join(' ');
  return [
    `0.08 0.39 0.84 rg 0 ${height - 160} ${width} 160 re f`,
    `BT 1 g /Bold 44 Tf ${MARGIN} ${height - 102} Td (${heading}) Tj ET`,
    photo ? `q ${photoWidth} 0 0 ${photoHeight} ${MARGIN} ${textTop} cm /Photo Do Q` : '',
    `BT 0.1 g /Regular ${fontSize} Tf ${fontSize * 2} TL ${MARGIN} ${textTop} Td ${text} ET`,
    ...links.map(
      ({label}, index) =>
        `BT 0.08 0.39 0.84 rg /Bold 22 Tf ${MARGIN} ${getLinkBaseline(page, index)} Td (${label}) Tj ET`,
    ),
  ].join('\n');
}

function describeLinks(page: PdfPage): string {
  const annotations = (page.links ?? []).map(({label, target}, index) => {
    const baseline = getLinkBaseline(page, index);
    const rectangle = [MARGIN, baseline - 10, MARGIN + label.length * 12, baseline + 26].join(' ');
    const action =
      typeof target === 'number'
        ? `/Dest[${getPageObjectNumber(target - 1)} 0 R/Fit]`
        : `/A<</S/URI/URI(${target})>>`;
    return `<</Type/Annot/Subtype/Link/Border[0 0 0]/Rect[${rectangle}]${action}>>`;
  });
  return annotations.join(' ');
}

function composeStream(entries: string, content: string): string {
  return `<<${entries}/Length ${content.length}>>\nstream\n${content}\nendstream`;
}

/** Returns the page, its content and its photo. */
function composePageObjects(page: PdfPage, pageIndex: number): string[] {
  const {size = LETTER_SIZE, photo} = page;
  const objectNumber = getPageObjectNumber(pageIndex);
  const fonts =
    '/Regular <</Type/Font/Subtype/Type1/BaseFont/Helvetica>> ' +
    '/Bold <</Type/Font/Subtype/Type1/BaseFont/Helvetica-Bold>>';
  const resources = `/Font<<${fonts}>>/XObject<</Photo ${objectNumber + 2} 0 R>>`;
  return [
    `<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${size.width} ${size.height}]/Resources<<${resources}>>` +
      `/Contents ${objectNumber + 1} 0 R/Annots[${describeLinks(page)}]>>`,
    composeStream('', drawPage(page)),
    photo
      ? composeStream(
          `/Subtype/Image/Width ${photo.width}/Height ${photo.height}/ColorSpace/DeviceRGB/BitsPerComponent 8/Filter/DCTDecode`,
          photo.content.toString('latin1'),
        )
      : 'null',
  ];
}

/** Builds a PDF from ASCII text without parentheses or backslashes. */
export function composePdf(pages: PdfPage[], trailerEntries = ''): Buffer {
  const pageReferences = pages.map((_, index) => `${getPageObjectNumber(index)} 0 R`).join(' ');
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${pageReferences}]>>`,
    ...pages.flatMap(composePageObjects),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R${trailerEntries}>>`;
  const content = `${body}${crossReferences}${trailer}\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(content, 'latin1');
}
