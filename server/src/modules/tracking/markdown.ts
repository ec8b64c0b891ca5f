import MarkdownIt from 'markdown-it';

/** Raw HTML is escaped. Images are off, because the page makes no third-party request. */
export const markdown = new MarkdownIt({html: false, linkify: true, breaks: true}).disable('image');

// The app's `utils/markdown.ts` has the same settings, so that both link the same addresses.
markdown.linkify.set({fuzzyLink: true}).add('ftp:', null).add('//', null);

markdown.renderer.rules.table_open = () => '<div class="table-scroller" tabindex="0"><table>\n';
markdown.renderer.rules.table_close = () => '</table></div>\n';
