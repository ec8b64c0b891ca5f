// Adds the pages after the first ones, loads each when it nears the screen, and reports which were
// read. Runs on Chrome 80 and Safari 14, so it uses no syntax newer than ES2019.
const READING_TIME_MS = 1000;
const RETRY_DELAY_MS = 3000;
/** Each picture size, with the most device pixels across that it looks sharp on. */
const PICTURE_SIZES = [
  {name: 'small', maxDisplayWidth: 800},
  {name: 'medium', maxDisplayWidth: 1400},
  {name: 'large', maxDisplayWidth: Infinity},
];

const container = document.querySelector('.pdf-pages');
const {aspectRatios, pagesUrl, pdfUrl, pageName, retryText, progressUrl, openId} =
  container.dataset;
const pageCount = Number(container.dataset.pageCount);
const viewedPageNumbers = new Set();
const nearbyPages = new Set();

/** One signature covers every file of the pages. */
function getFileUrl(fileName) {
  return pagesUrl.replace('?', `/${fileName}?`);
}

function getPageName(pageNumber) {
  return pageName.replace('#', pageNumber);
}

function createPageElement(pageNumber) {
  const element = document.createElement('div');
  element.className = 'pdf-page';
  element.id = `page-${pageNumber}`;
  element.setAttribute('role', 'group');
  element.setAttribute('aria-label', getPageName(pageNumber));
  element.dataset.position = `${pageNumber} / ${pageCount}`;
  return container.appendChild(element);
}

const pages = aspectRatios.split(',').map((aspectRatio, index) => {
  const element = container.children[index] || createPageElement(index + 1);
  element.style.paddingTop = `${100 / aspectRatio}%`;
  // `sizeIndex` is that of the displayed picture, and `pendingPicture` is the one being loaded.
  return {element, number: index + 1, sizeIndex: -1, pendingPicture: null, isWaiting: false};
});

function createLink({url, pageNumber, bounds}) {
  const link = document.createElement('a');
  link.href =
    url || (pageNumber <= pages.length ? `#page-${pageNumber}` : `${pdfUrl}#page=${pageNumber}`);
  link.setAttribute(
    'aria-label',
    url ? url.replace(/^(mailto|tel):/, '') : getPageName(pageNumber),
  );
  Object.keys(bounds).forEach(side => (link.style[side] = `${bounds[side]}%`));
  return link;
}

/** Adds the page's text, for screen readers and the browser's search, and its links. */
async function loadContent(page) {
  if (page.hasContent) {
    return;
  }
  page.hasContent = true;
  try {
    const {text, links} = await (await fetch(getFileUrl(`${page.number}.json`))).json();
    const paragraph = document.createElement('p');
    paragraph.textContent = text;
    page.element.append(paragraph, ...links.map(createLink));
  } catch {
    page.hasContent = false;
    setTimeout(() => page.sizeIndex >= 0 && loadContent(page), RETRY_DELAY_MS);
  }
}

function showPicture(page, picture, sizeIndex) {
  page.element.querySelectorAll('img').forEach(element => element.remove());
  page.element.prepend(picture);
  delete page.element.dataset.status;
  Object.assign(page, {sizeIndex, pendingPicture: null});
  loadContent(page);
  updatePages();
}

/** The connection may be down, or the server may still be drawing a long PDF's later pages. */
function scheduleRetry(page) {
  Object.assign(page, {pendingPicture: null, isWaiting: true});
  if (page.sizeIndex < 0) {
    page.element.dataset.status = retryText;
  }
  setTimeout(() => {
    page.isWaiting = false;
    updatePages();
  }, RETRY_DELAY_MS);
}

function loadPicture(page, sizeIndex) {
  if (page.sizeIndex >= sizeIndex || page.pendingPicture || page.isWaiting) {
    return;
  }
  const picture = new Image();
  picture.alt = '';
  picture.onload = () => showPicture(page, picture, sizeIndex);
  picture.onerror = () => scheduleRetry(page);
  picture.src = getFileUrl(`${page.number}-${PICTURE_SIZES[sizeIndex].name}.webp`);
  page.pendingPicture = picture;
}

function cancelLoading(page) {
  if (page.pendingPicture) {
    Object.assign(page.pendingPicture, {onload: null, onerror: null, src: ''});
    page.pendingPicture = null;
  }
}

/** A phone has memory for few decoded pages. */
function unloadPicture(page) {
  cancelLoading(page);
  page.element.querySelectorAll('img').forEach(element => element.remove());
  page.sizeIndex = -1;
}

function getNeededSizeIndex() {
  const zoom = window.visualViewport ? visualViewport.scale : 1;
  const displayWidth = container.clientWidth * devicePixelRatio * zoom;
  return PICTURE_SIZES.findIndex(size => displayWidth <= size.maxDisplayWidth);
}

/** The part of the page that is on screen, or of the screen that it fills, whichever is greater. */
function getVisibleFraction({element}) {
  const {top, bottom, height} = element.getBoundingClientRect();
  return (Math.min(bottom, innerHeight) - Math.max(top, 0)) / Math.min(height, innerHeight);
}

function reportProgress() {
  if (progressUrl && viewedPageNumbers.size > 0) {
    const report = {pageNumbers: Array.from(viewedPageNumbers), pageCount, openId};
    navigator.sendBeacon(progressUrl, JSON.stringify(report));
  }
}

/** A page is read once half of it was drawn on screen for a second without a break. */
function updateReadingTimer(page) {
  if (document.hidden || page.sizeIndex < 0 || getVisibleFraction(page) < 0.5) {
    clearTimeout(page.readingTimer);
    page.readingTimer = undefined;
  } else if (!page.readingTimer && !viewedPageNumbers.has(page.number)) {
    page.readingTimer = setTimeout(() => {
      viewedPageNumbers.add(page.number);
      reportProgress();
    }, READING_TIME_MS);
  }
}

/** Loads the visible pages first, then their neighbors, and only then sharper pictures. */
function updatePages() {
  const candidates = Array.from(nearbyPages);
  const visiblePages = candidates.filter(page => getVisibleFraction(page) > 0);
  const isSettled = page => page.sizeIndex >= 0 || page.isWaiting;
  candidates.forEach(updateReadingTimer);
  (visiblePages.every(isSettled) ? candidates : visiblePages).forEach(page => loadPicture(page, 0));

  const canSharpen = candidates.every(isSettled);
  for (const page of candidates.filter(({sizeIndex}) => sizeIndex >= 0)) {
    if (canSharpen && visiblePages.includes(page)) {
      loadPicture(page, getNeededSizeIndex());
    } else {
      cancelLoading(page);
    }
  }
}

function updateNearbyPages(entries) {
  for (const {target, isIntersecting} of entries) {
    const page = pages.find(({element}) => element === target);
    if (isIntersecting) {
      nearbyPages.add(page);
    } else if (nearbyPages.delete(page)) {
      unloadPicture(page);
      updateReadingTimer(page);
    }
  }
  updatePages();
}

container.classList.add('is-enhanced');
const observer = new IntersectionObserver(updateNearbyPages, {rootMargin: '100% 0px'});
pages.forEach(page => observer.observe(page.element));
window.addEventListener('scroll', updatePages, {passive: true});
(window.visualViewport || window).addEventListener('resize', updatePages);
document.addEventListener('visibilitychange', updatePages);
// A report can be lost, and each one holds every page so far.
window.addEventListener('pagehide', reportProgress);
