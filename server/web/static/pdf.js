// Replaces the picture of the first page with every page. pdf.js needs Chrome 110; an older
// browser keeps the picture and the "Open PDF" link.
const MAX_PIXEL_RATIO = 3;
const MAX_CANVAS_HEIGHT = 4096;

const container = document.querySelector('.pdf-pages');
const errorMessage = document.querySelector('.media-status');
const pdfjsUrl = new URL('pdfjs/', import.meta.url).href;

function showError() {
  errorMessage.hidden = false;
}

async function loadPdf() {
  const pdfjs = await import(`${pdfjsUrl}legacy/build/pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${pdfjsUrl}legacy/build/pdf.worker.min.mjs`;
  return pdfjs.getDocument({
    url: container.dataset.url,
    cMapUrl: `${pdfjsUrl}cmaps/`,
    iccUrl: `${pdfjsUrl}iccs/`,
    standardFontDataUrl: `${pdfjsUrl}standard_fonts/`,
    wasmUrl: `${pdfjsUrl}wasm/`,
    isEvalSupported: false,
  }).promise;
}

function setAspectRatio(element, page) {
  const {width, height} = page.getViewport({scale: 1});
  element.style.aspectRatio = `${width} / ${height}`;
}

/** The canvas holds the page's text, which screen readers read in its place. */
async function renderPage(page, cssWidth) {
  const {width, height} = page.getViewport({scale: 1});
  const pixelWidth = cssWidth * Math.min(devicePixelRatio, MAX_PIXEL_RATIO);
  const viewport = page.getViewport({
    scale: Math.min(pixelWidth / width, MAX_CANVAS_HEIGHT / height),
  });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({canvas, viewport}).promise;
  canvas.textContent = (await page.getTextContent()).items.map(item => item.str).join(' ');
  page.cleanup();
  return canvas;
}

/** Keeps a canvas only near the viewport, because a phone has memory for few of them. */
function createPageElement(pdf, pageNumber) {
  const element = document.createElement('div');
  element.className = 'pdf-page';
  element.setAttribute('role', 'group');
  element.setAttribute('aria-label', `Page ${pageNumber} of ${pdf.numPages}`);
  element.dataset.position = `${pageNumber} / ${pdf.numPages}`;
  let isNearViewport = false;

  async function updateCanvas(entries) {
    isNearViewport = entries[entries.length - 1].isIntersecting;
    if (!isNearViewport) {
      element.replaceChildren();
      return;
    }
    const page = await pdf.getPage(pageNumber);
    setAspectRatio(element, page);
    const canvas = await renderPage(page, element.clientWidth);
    if (isNearViewport) {
      element.replaceChildren(canvas);
    }
  }

  const observer = new IntersectionObserver(entries => updateCanvas(entries).catch(showError), {
    rootMargin: '150% 0px',
  });
  observer.observe(element);
  return element;
}

async function showPages() {
  const pdf = await loadPdf();
  const firstPage = await pdf.getPage(1);
  const elements = Array.from({length: pdf.numPages}, (_, index) =>
    createPageElement(pdf, index + 1),
  );
  elements.forEach(element => setAspectRatio(element, firstPage));
  // The picture stays in the first page's element until its canvas is ready.
  elements[0].append(container.querySelector('img'));
  container.replaceChildren(...elements);
}

showPages().catch(showError);
