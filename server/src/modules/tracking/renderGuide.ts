import {LRUCache} from 'lru-cache';
import MarkdownIt from 'markdown-it';

/** Raw HTML is escaped. Images are off, because the page makes no third-party request. */
const markdown = new MarkdownIt({html: false, linkify: true, breaks: true}).disable('image');

const MAX_CACHED_CHARACTER_COUNT = 8_000_000;

const htmlByGuideBody = new LRUCache<string, string>({
  maxSize: MAX_CACHED_CHARACTER_COUNT,
  sizeCalculation: (html, guideBody) => html.length + guideBody.length,
  memoMethod: guideBody => markdown.render(guideBody),
});

export function renderGuide(guideBody: string): string {
  return htmlByGuideBody.memo(guideBody);
}
