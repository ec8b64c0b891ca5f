import {LRUCache} from 'lru-cache';
import {markdown} from './markdown.ts';

const MAX_CACHED_CHARACTER_COUNT = 8_000_000;

/** A guide of 1,500 characters takes 0.4 ms to render, as long as all the rest of its open. */
const htmlByGuideBody = new LRUCache<string, string>({
  maxSize: MAX_CACHED_CHARACTER_COUNT,
  sizeCalculation: (html, guideBody) => html.length + guideBody.length,
  memoMethod: guideBody => markdown.render(guideBody),
});

export function renderGuide(guideBody: string): string {
  return htmlByGuideBody.memo(guideBody);
}
