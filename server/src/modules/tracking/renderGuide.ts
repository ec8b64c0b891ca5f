import {LRUCache} from 'lru-cache';
import MarkdownIt from 'markdown-it';

/** Raw HTML is escaped. Images are off, because the page makes no third-party request. */
const markdown = new MarkdownIt({html: false, linkify: true, breaks: true}).disable('image');

const htmlByGuideBody = new LRUCache<string, string>({
  max: 200,
  memoMethod: guideBody => markdown.render(guideBody),
});

export function renderGuide(guideBody: string): string {
  return htmlByGuideBody.memo(guideBody);
}
