const MAX_TEXT_LENGTH = 30_000;
const MAX_LINK_COUNT = 500;
const ALLOWED_URL = /^(https?|mailto|tel):/i;

async function readText(page) {
  const {items} = await page.getTextContent();
  const text = items.map(item => item.str + (item.hasEOL ? '\n' : '')).join('');
  return text.trim().slice(0, MAX_TEXT_LENGTH);
}

async function findDestinationPageNumber(pdf, destination) {
  const [pageReference] =
    typeof destination === 'string' ? await pdf.getDestination(destination) : destination;
  const pageIndex = Number.isInteger(pageReference)
    ? pageReference
    : await pdf.getPageIndex(pageReference);
  return pageIndex + 1;
}

/** Returns `{url}`, `{pageNumber}`, or undefined for a link that a web page must not follow. */
async function findTarget(pdf, page, {url, dest, action}) {
  if (url) {
    return ALLOWED_URL.test(url) ? {url} : undefined;
  }
  const pageNumbersByAction = {
    FirstPage: 1,
    PrevPage: page.pageNumber - 1,
    NextPage: page.pageNumber + 1,
    LastPage: pdf.numPages,
  };
  const pageNumber = dest
    ? await findDestinationPageNumber(pdf, dest).catch(() => undefined)
    : pageNumbersByAction[action];
  return pageNumber >= 1 && pageNumber <= pdf.numPages ? {pageNumber} : undefined;
}

/** In percent of the displayed page, which may be cropped or rotated. */
function getBounds(page, rectangle) {
  const viewport = page.getViewport({scale: 1});
  const [x1, y1, x2, y2] = viewport.convertToViewportRectangle(rectangle);
  const toPercent = (length, total) => Number(((length / total) * 100).toFixed(2));
  return {
    left: toPercent(Math.min(x1, x2), viewport.width),
    top: toPercent(Math.min(y1, y2), viewport.height),
    width: toPercent(Math.abs(x2 - x1), viewport.width),
    height: toPercent(Math.abs(y2 - y1), viewport.height),
  };
}

/** Returns the page's `text`, and its `links` to the web, mail, phone numbers and other pages. */
export async function readPageContent(pdf, page) {
  const annotations = (await page.getAnnotations()).filter(({subtype}) => subtype === 'Link');
  const links = [];
  for (const annotation of annotations.slice(0, MAX_LINK_COUNT)) {
    const target = await findTarget(pdf, page, annotation);
    if (target) {
      links.push({...target, bounds: getBounds(page, annotation.rect)});
    }
  }
  return {text: await readText(page), links};
}
